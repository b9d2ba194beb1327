import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function TimeOffFormScreen() {
  return <Screen header={<Header title="TimeOffForm" />} />;
}
