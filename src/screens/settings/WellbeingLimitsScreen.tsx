import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function WellbeingLimitsScreen() {
  return <Screen header={<Header title="WellbeingLimits" />} />;
}
