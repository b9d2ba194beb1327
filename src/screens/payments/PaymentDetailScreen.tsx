import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function PaymentDetailScreen() {
  return <Screen header={<Header title="PaymentDetail" />} />;
}
