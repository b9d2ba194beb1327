import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ImportClientsScreen() {
  return <Screen header={<Header title="ImportClients" />} />;
}
