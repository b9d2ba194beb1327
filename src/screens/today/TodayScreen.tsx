import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function TodayScreen() {
  return <Screen header={<Header title="Today" />} />;
}
