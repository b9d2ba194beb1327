import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function AccountScreen() {
  return <Screen header={<Header title="Account" />} />;
}
