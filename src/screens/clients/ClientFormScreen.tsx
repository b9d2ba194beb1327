import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ClientFormScreen() {
  return <Screen header={<Header title="ClientForm" />} />;
}
