import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function CalendarScreen() {
  return <Screen header={<Header title="Calendar" />} />;
}
