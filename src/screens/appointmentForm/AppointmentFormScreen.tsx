import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function AppointmentFormScreen() {
  return <Screen header={<Header title="AppointmentForm" />} />;
}
