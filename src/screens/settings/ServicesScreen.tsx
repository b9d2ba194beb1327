import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ServicesScreen() {
  return <Screen header={<Header title="Services" />} />;
}
