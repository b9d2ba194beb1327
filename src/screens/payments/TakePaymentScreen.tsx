import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function TakePaymentScreen() {
  return <Screen header={<Header title="TakePayment" />} />;
}
