import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ExportPracticeScreen() {
  return <Screen header={<Header title="ExportPractice" />} />;
}
