import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function LiveSessionScreen() {
  return <Screen header={<Header title="LiveSession" />} />;
}
