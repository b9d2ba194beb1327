import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function NotificationSettingsScreen() {
  return <Screen header={<Header title="NotificationSettings" />} />;
}
