import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function LocationFormScreen() {
  return <Screen header={<Header title="LocationForm" />} />;
}
