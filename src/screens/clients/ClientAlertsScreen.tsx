import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ClientAlertsScreen() {
  return <Screen header={<Header title="ClientAlerts" />} />;
}
