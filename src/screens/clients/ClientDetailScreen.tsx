import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ClientDetailScreen() {
  return <Screen header={<Header title="ClientDetail" />} />;
}
