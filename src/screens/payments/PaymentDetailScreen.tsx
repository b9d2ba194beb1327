import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {
  AppointmentResponse,
  ClientResponse,
  PaymentResponse,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {Header} from '../../components/Header';
import {DetailRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/routes';
import {getVisitIds, useClientRecord} from '../../store/queries';
import {formatDate, formatDateAndTime} from '../../utils/dates';
import {formatExactMoney} from '../../utils/money';
import {CorrectionsCard} from './CorrectionsCard';
import {getDisplayState, STATE_TONES} from './paymentDisplay';
import {ReceiptSection} from './ReceiptSection';

export function PaymentDetailScreen({
  route,
  navigation,
}: ScreenProps<'PaymentDetail'>) {
  const {t} = useTranslation();
  const recordQuery = useClientRecord(route.params.clientId);
  const record = recordQuery.data;
  const payment = record?.payments.find(
    ({id}) => id === route.params.paymentId,
  );
  const appointment = record?.appointments.find(
    ({id}) => id === payment?.appointmentId,
  );
  // The stored record can be older than the payment, which then arrives with the download.
  const data = record &&
    payment &&
    appointment && {client: record.client, payment, appointment};

  return (
    <Screen
      header={
        <Header
          title={t('payments.detail.title')}
          subtitle={record?.client.name}
        />
      }
      onRefresh={recordQuery.refetch}
      footer={
        appointment?.paymentState === 'unpaid' && (
          <Button
            fill
            needsConnection
            label={t('payments.take.title')}
            onPress={() =>
              navigation.replace('TakePayment', getVisitIds(appointment))
            }
          />
        )
      }>
      <QueryState query={{...recordQuery, data}}>
        {details => <PaymentDetails {...details} />}
      </QueryState>
    </Screen>
  );
}

function PaymentDetails({
  client,
  payment,
  appointment,
}: {
  client: ClientResponse;
  payment: PaymentResponse;
  appointment: AppointmentResponse;
}) {
  const {t} = useTranslation();
  const state = getDisplayState(payment);
  const isReceived = state === 'paid' || state === 'refunded';
  return (
    <>
      <Card>
        <Stack gap="xs" style={styles.summary}>
          <Text
            tabular
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="display">
            {formatExactMoney(payment.amountPence)}
          </Text>
          <StatusChip
            tone={STATE_TONES[state]}
            label={t(`payments.states.${state}`)}
          />
        </Stack>
        <Divider />
        <DetailRow
          label={t('payments.detail.visit')}
          value={`${appointment.serviceName}, ${formatDate(appointment.start)}`}
        />
        <DetailRow
          label={t(
            isReceived ? 'payments.detail.paidAt' : 'payments.detail.startedAt',
          )}
          value={formatDateAndTime(payment.paidAt ?? payment.createdAt)}
        />
        <DetailRow
          label={t('payments.detail.method')}
          value={t(`payments.methods.${payment.method}`)}
        />
        <DetailRow
          label={t('payments.detail.failureReason')}
          value={payment.failureReason}
        />
        <DetailRow
          label={t('payments.detail.refundedAt')}
          value={payment.refundedAt && formatDateAndTime(payment.refundedAt)}
        />
      </Card>
      {isReceived && <ReceiptSection payment={payment} email={client.email} />}
      {state === 'paid' && (
        <CorrectionsCard payment={payment} clientName={client.name} />
      )}
    </>
  );
}

const styles = StyleSheet.create({summary: {alignItems: 'center'}});
