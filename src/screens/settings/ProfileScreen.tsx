import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ProfileScreen() {
  return <Screen header={<Header title="Profile" />} />;
}
