import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function DeleteAccountScreen() {
  return <Screen header={<Header title="DeleteAccount" />} />;
}
