import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {isApiError} from '../../api/errors';
import type {PaymentMethod} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {showFormError} from '../../components/forms/showFormError';
import {Header} from '../../components/Header';
import {PendingScreen} from '../../components/PendingScreen';
import {Screen} from '../../components/Screen';
import {useIsOffline} from '../../context/OfflineContext';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector, usePractice} from '../../store/hooks';
import {getVisitIds, useVisit, type Visit} from '../../store/queries';
import {getShortfallPence, isPaymentDue} from '../../utils/appointments';
import {formatAmount, formatExactMoney, parseAmount} from '../../utils/money';
import {AmountCard, type AmountForm} from './AmountCard';
import {AttemptBanner} from './AttemptBanner';
import {MethodPicker} from './MethodPicker';
import {PayLaterButton} from './PayLaterButton';
import {PaymentQrCard} from './PaymentQrCard';
import {usePaymentAttempt, type CardEntry} from './usePaymentAttempt';

type Props = ScreenProps<'TakePayment'>;

export function TakePaymentScreen({route, navigation}: Props) {
  const {t} = useTranslation();
  const visitQuery = useVisit(route.params);
  return visitQuery.data ? (
    <PaymentForm visit={visitQuery.data} navigation={navigation} />
  ) : (
    <PendingScreen title={t('payments.take.title')} query={visitQuery} />
  );
}

function useInitialMethod(): PaymentMethod {
  const {cardPaymentsEnabled} = usePractice();
  const method =
    useAppSelector(state => state.preferences.lastPaymentMethod) ?? 'card';
  return method === 'card' && !cardPaymentsEnabled ? 'cash' : method;
}

function PaymentForm({
  visit: {appointment, record},
  navigation,
}: {visit: Visit} & Pick<Props, 'navigation'>) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [method, setMethod] = useState(useInitialMethod());
  const initialPence = getShortfallPence(appointment) || appointment.pricePence;
  const form = useForm<AmountForm>({
    mode: 'onTouched',
    defaultValues: {
      amountPence: initialPence ? formatAmount(initialPence) : '',
    },
  });
  const showPaidScreen = (paymentId: string) =>
    navigation.replace('VisitDone', {...getVisitIds(appointment), paymentId});
  const attempt = usePaymentAttempt(showPaidScreen);
  const {payment, qrUrl} = attempt;
  const amountPence = parseAmount(form.watch('amountPence')) ?? 0;
  const amount = formatExactMoney(amountPence);
  const shortfallPence =
    appointment.paymentState === 'unpaid'
      ? getShortfallPence({...appointment, paidPence: amountPence})
      : 0;
  const earlierPayment = record?.payments.find(
    ({id, appointmentId, status}) =>
      appointmentId === appointment.id &&
      status === 'paid' &&
      id !== payment?.id,
  );

  function showPaymentError(error: unknown) {
    // AttemptBanner shows an outage, whose instructions are too long for a toast.
    if (!isApiError(error, 'processor_unavailable')) {
      showFormError(form, error);
    }
  }

  function submitPayment(entry: CardEntry) {
    Keyboard.dismiss();
    return form.handleSubmit(() =>
      attempt
        .startPayment(
          {appointmentId: appointment.id, amountPence, method},
          entry,
        )
        .catch(showPaymentError),
    )();
  }

  const cardAction = payment?.status === 'failed' ? 'retry' : 'charge';
  const action = method === 'card' ? cardAction : 'record';
  const payLaterButton = isPaymentDue(appointment) && (
    <PayLaterButton appointment={appointment} navigation={navigation} />
  );
  const submitButtons = (
    <>
      {isOffline && payLaterButton}
      {method === 'card' && !isOffline && (
        <Button
          variant="secondary"
          label={t('payments.qr.show')}
          disabled={form.formState.isSubmitting}
          onPress={() => submitPayment('qr')}
        />
      )}
      <Button
        fill
        needsConnection
        label={t(`payments.take.${action}`, {amount})}
        isBusy={form.formState.isSubmitting}
        onPress={() => submitPayment('sheet')}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('payments.take.title')}
          subtitle={`${appointment.clientName} · ${appointment.serviceName}`}
        />
      }
      footer={
        qrUrl ? (
          <Button
            fill
            variant="secondary"
            label={t('payments.qr.hide')}
            onPress={attempt.hideQrCode}
          />
        ) : (
          submitButtons
        )
      }>
      <AttemptBanner attempt={attempt} />
      {earlierPayment && appointment.paidPence > 0 && !qrUrl && (
        <Banner
          tone="success"
          title={t('payments.take.alreadyPaid', {
            amount: formatExactMoney(appointment.paidPence),
          })}
          message={t('payments.take.alreadyPaidHint')}
          onPress={() => showPaidScreen(earlierPayment.id)}
        />
      )}
      {payment && qrUrl ? (
        <PaymentQrCard
          url={qrUrl}
          amount={formatExactMoney(payment.amountPence)}
          clientName={appointment.clientName}
        />
      ) : (
        <>
          <AmountCard
            control={form.control}
            caption={t('payments.take.treatment', {
              service: appointment.serviceName,
              duration: appointment.durationMin,
            })}
          />
          {shortfallPence > 0 && (
            <Banner
              tone="primary"
              title={t('payments.take.belowPrice', {
                shortfall: formatExactMoney(shortfallPence),
              })}
              message={t('payments.take.belowPriceHint')}
            />
          )}
          <MethodPicker value={method} onChange={setMethod} />
          {!isOffline && payLaterButton}
        </>
      )}
    </Screen>
  );
}
