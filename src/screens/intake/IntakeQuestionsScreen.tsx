import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function IntakeQuestionsScreen() {
  return <Screen header={<Header title="IntakeQuestions" />} />;
}
