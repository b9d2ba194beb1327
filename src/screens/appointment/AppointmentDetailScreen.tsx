import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function AppointmentDetailScreen() {
  return <Screen header={<Header title="AppointmentDetail" />} />;
}
