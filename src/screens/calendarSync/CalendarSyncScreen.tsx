import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function CalendarSyncScreen() {
  return <Screen header={<Header title="CalendarSync" />} />;
}
