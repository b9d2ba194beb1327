import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function SendIntakeScreen() {
  return <Screen header={<Header title="SendIntake" />} />;
}
