import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function LocationsScreen() {
  return <Screen header={<Header title="Locations" />} />;
}
