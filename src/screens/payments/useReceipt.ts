import {useTranslation} from 'react-i18next';
import {
  useSendReceiptMutation,
  type PaymentResponse,
} from '../../api/generated';
import {showToast} from '../../components/toasts';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import {formatReceiptNumber} from './paymentDisplay';

export function useReceipt(payment: PaymentResponse) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [requestReceiptMail, {data: updatedPayment}] = useSendReceiptMutation();

  async function sendReceipt() {
    await requestReceiptMail(payment.id).unwrap();
    showToast(t('payments.receipt.sent'));
  }

  function shareReceipt() {
    return dispatch(
      shareServerFile(
        `/payments/${payment.id}/receipt`,
        t('payments.receipt.filename', {number: formatReceiptNumber(payment)}),
        'application/pdf',
      ),
    );
  }

  return {
    sendReceipt,
    shareReceipt,
    sentAt: (updatedPayment ?? payment).receiptSentAt,
  };
}
