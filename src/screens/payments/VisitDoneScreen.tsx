import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function VisitDoneScreen() {
  return <Screen header={<Header title="VisitDone" />} />;
}
