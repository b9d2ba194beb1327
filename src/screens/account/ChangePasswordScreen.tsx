import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ChangePasswordScreen() {
  return <Screen header={<Header title="ChangePassword" />} />;
}
