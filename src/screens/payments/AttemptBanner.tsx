import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {usePaymentAttempt} from './usePaymentAttempt';

/** Explains a payment that has not succeeded. */
export function AttemptBanner({
  attempt: {payment, outageMessage, isStatusUnknown, isSheetOpen, qrUrl},
}: {
  attempt: ReturnType<typeof usePaymentAttempt>;
}) {
  const {t} = useTranslation();
  if (outageMessage) {
    return (
      <Banner
        tone="error"
        title={t('payments.take.outage')}
        message={outageMessage}
      />
    );
  }
  if (payment?.status === 'failed') {
    return (
      <Banner
        tone="error"
        icon="close-circle"
        title={t('payments.take.failed', {
          reason: payment.failureReason ?? t('payments.take.noReason'),
        })}
        message={t('payments.take.nothingCharged')}
      />
    );
  }
  if (isStatusUnknown) {
    return (
      <Banner
        tone="warning"
        title={t('payments.take.unconfirmed')}
        message={t('payments.take.unconfirmedHint')}
      />
    );
  }
  if (payment?.status === 'pending' && !isSheetOpen && !qrUrl) {
    return (
      <Banner
        tone="primary"
        title={t('payments.take.unfinished')}
        message={t('payments.take.unfinishedHint')}
      />
    );
  }
  return null;
}
