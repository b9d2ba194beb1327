import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ClientsScreen() {
  return <Screen header={<Header title="Clients" />} />;
}
