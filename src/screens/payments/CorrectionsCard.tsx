import {useTranslation} from 'react-i18next';
import {
  useRefundPaymentMutation,
  useVoidPaymentMutation,
  type PaymentResponse,
} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toasts';
import {formatExactMoney} from '../../utils/money';
import {getFirstName} from '../../utils/names';

/** The ways to undo a paid payment. */
export function CorrectionsCard({
  payment,
  clientName,
}: {
  payment: PaymentResponse;
  clientName: string;
}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [refundPayment] = useRefundPaymentMutation();
  const [voidPayment] = useVoidPaymentMutation();
  const amount = formatExactMoney(payment.amountPence);
  const isCard = payment.method === 'card';
  const refundKey = isCard ? 'refund' : 'markRefunded';

  async function confirmRefund() {
    const isConfirmed = await confirm({
      title: t(`payments.detail.${refundKey}Title`, {amount}),
      message: t(`payments.detail.${refundKey}Message`, {
        name: getFirstName(clientName),
      }),
      confirmLabel: t(`payments.detail.${refundKey}Confirm`, {amount}),
      isDestructive: true,
    });
    if (isConfirmed) {
      await refundPayment(payment.id).unwrap();
      showToast(t('payments.detail.refunded', {amount}));
    }
  }

  async function confirmMistake() {
    const isConfirmed = await confirm({
      title: t('payments.detail.mistakeTitle', {amount}),
      message: t('payments.detail.mistakeMessage'),
      confirmLabel: t('payments.detail.mistakeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await voidPayment(payment.id).unwrap();
      showToast(t('payments.detail.removed'));
    }
  }

  return (
    <ListCard>
      <ListRow
        needsConnection
        isDestructive
        icon="arrow-u-left-top"
        title={t(`payments.detail.${refundKey}`)}
        subtitle={t(`payments.detail.${refundKey}Hint`)}
        trailing={null}
        onPress={confirmRefund}
      />
      {!isCard && (
        <ListRow
          needsConnection
          isDestructive
          icon="eraser"
          title={t('payments.detail.mistake')}
          subtitle={t('payments.detail.mistakeHint')}
          trailing={null}
          onPress={confirmMistake}
        />
      )}
    </ListCard>
  );
}
