import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function TimeOffScreen() {
  return <Screen header={<Header title="TimeOff" />} />;
}
