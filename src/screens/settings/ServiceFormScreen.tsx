import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ServiceFormScreen() {
  return <Screen header={<Header title="ServiceForm" />} />;
}
