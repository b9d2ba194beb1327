import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function NotificationsScreen() {
  return <Screen header={<Header title="Notifications" />} />;
}
