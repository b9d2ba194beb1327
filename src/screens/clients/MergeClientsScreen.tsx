import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function MergeClientsScreen() {
  return <Screen header={<Header title="MergeClients" />} />;
}
