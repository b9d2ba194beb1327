import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function FileViewerScreen() {
  return <Screen header={<Header title="FileViewer" />} />;
}
