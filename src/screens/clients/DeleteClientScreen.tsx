import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function DeleteClientScreen() {
  return <Screen header={<Header title="DeleteClient" />} />;
}
