import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isApiError} from '../../api/errors';
import {
  api,
  useCreatePaymentMutation,
  useGetPaymentQuery,
  type CreatedPayment,
  type NewPayment,
  type PaymentResponse,
} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch} from '../../store/hooks';
import {preferencesChanged} from '../../store/slices/preferences';
import {syncPractice} from '../../store/sync/syncPractice';
import {formatExactMoney} from '../../utils/money';

const POLLING_INTERVAL_MS = 1500;

/** Where the client enters their card: on this phone, or on their own. */
export type CardEntry = 'sheet' | 'qr';

/** Creates a payment and follows it. Its status comes only from the server. */
export function usePaymentAttempt(onPaid: (paymentId: string) => void) {
  const {t} = useTranslation();
  const {paymentSheet} = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [createPayment, {error: creationError}] = useCreatePaymentMutation();
  const [attempt, setAttempt] = useState<CreatedPayment>();
  const [cardEntry, setCardEntry] = useState<CardEntry | null>(null);
  // A failed payment is polled too, because its sheet may accept a second card.
  const statusQuery = useGetPaymentQuery(
    attempt?.method === 'card' ? attempt.id : skipToken,
    {pollingInterval: POLLING_INTERVAL_MS},
  );
  const payment = statusQuery.currentData ?? attempt;
  const isPending = payment?.status === 'pending';

  useEffect(() => {
    if (isPending && cardEntry === 'sheet') {
      return () => paymentSheet.closeSheet();
    }
  }, [isPending, cardEntry, paymentSheet]);

  const finishPayment = useEffectEvent((value: PaymentResponse) => {
    dispatch(preferencesChanged({lastPaymentMethod: value.method}));
    // The paid screen can then show the payment without waiting for a request.
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getPayment', arg: value.id, value},
      ]),
    );
    dispatch(syncPractice());
    onPaid(value.id);
  });

  useEffect(() => {
    if (payment?.status === 'paid') {
      finishPayment(payment);
    }
  }, [payment]);

  /** Resolves to null if the visit is already paid and no extra payment is to be taken. */
  async function createGuardedPayment(request: NewPayment) {
    try {
      return await createPayment(request).unwrap();
    } catch (error) {
      if (!isApiError(error, 'already_paid')) {
        throw error;
      }
      dispatch(syncPractice());
      if (attempt && (await statusQuery.refetch()).data?.status === 'paid') {
        return null;
      }
      const isConfirmed = await confirm({
        title: t('payments.take.extraTitle', {
          amount: formatExactMoney(request.amountPence),
        }),
        message: error.message,
        confirmLabel: t('payments.take.extraConfirm'),
      });
      return isConfirmed
        ? createPayment({...request, confirmExtra: true}).unwrap()
        : null;
    }
  }

  async function startPayment(request: NewPayment, entry: CardEntry) {
    const createdPayment = await createGuardedPayment(request);
    if (!createdPayment) {
      return;
    }
    setAttempt(createdPayment);
    if (createdPayment.sheetUrl) {
      setCardEntry(entry);
      if (entry === 'sheet') {
        await paymentSheet
          .openSheet(createdPayment.sheetUrl)
          .finally(() => setCardEntry(null));
      }
    }
  }

  return {
    payment,
    startPayment,
    isSheetOpen: cardEntry === 'sheet',
    outageMessage: isApiError(creationError, 'processor_unavailable')
      ? creationError.message
      : undefined,
    isStatusUnknown: isPending && statusQuery.isError,
    qrUrl: isPending && cardEntry === 'qr' ? attempt?.sheetUrl : null,
    hideQrCode: () => setCardEntry(null),
  };
}
