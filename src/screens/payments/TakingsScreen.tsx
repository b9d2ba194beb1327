import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function TakingsScreen() {
  return <Screen header={<Header title="Takings" />} />;
}
