import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function IntakeFormScreen() {
  return <Screen header={<Header title="IntakeForm" />} />;
}
