import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function PhrasesScreen() {
  return <Screen header={<Header title="Phrases" />} />;
}
