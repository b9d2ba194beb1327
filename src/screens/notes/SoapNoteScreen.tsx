import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function SoapNoteScreen() {
  return <Screen header={<Header title="SoapNote" />} />;
}
