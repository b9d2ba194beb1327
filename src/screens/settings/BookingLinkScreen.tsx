import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function BookingLinkScreen() {
  return <Screen header={<Header title="BookingLink" />} />;
}
