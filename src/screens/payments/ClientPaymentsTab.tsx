import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClientRecord, PaymentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getVisitIds} from '../../store/queries';
import type {ColorName} from '../../theme';
import {isPaymentDue} from '../../utils/appointments';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {getDisplayState, STATE_TONES} from './paymentDisplay';
import {PaymentRow, UnpaidVisitRow} from './PaymentRows';

const PAGE_SIZE = 20;

export function ClientPaymentsTab({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const unpaidVisits = record.appointments.filter(isPaymentDue);
  const payments = record.payments.filter(
    payment => getDisplayState(payment) !== 'cancelled',
  );
  if (unpaidVisits.length === 0 && payments.length === 0) {
    return (
      <EmptyState
        icon="credit-card-outline"
        title={t('payments.client.emptyTitle')}
        message={t('payments.client.emptyMessage')}
      />
    );
  }
  const duePence = unpaidVisits.reduce(
    (total, {pricePence}) => total + pricePence,
    0,
  );
  const paidPence = payments
    .filter(({status}) => status === 'paid')
    .reduce((total, {amountPence}) => total + amountPence, 0);

  return (
    <>
      <Card>
        <Row wrap gap="lg">
          <Total
            label={t('payments.client.due')}
            amountPence={duePence}
            color={duePence > 0 ? 'warning' : 'text'}
          />
          <Total
            label={t('payments.client.totalPaid')}
            amountPence={paidPence}
            color="text"
          />
        </Row>
      </Card>
      {unpaidVisits.length > 0 && (
        <>
          <SectionTitle>{t('payments.unpaidVisits')}</SectionTitle>
          <ListCard>
            {unpaidVisits.map(visit => (
              <UnpaidVisitRow
                key={visit.id}
                ids={getVisitIds(visit)}
                title={visit.serviceName}
                subtitle={formatDate(visit.start)}
                pricePence={visit.pricePence}
              />
            ))}
          </ListCard>
        </>
      )}
      {payments.length > 0 && (
        <>
          <SectionTitle>{t('payments.client.history')}</SectionTitle>
          <ListCard>
            {payments.slice(0, visibleCount).map(payment => (
              <ClientPaymentRow key={payment.id} payment={payment} />
            ))}
          </ListCard>
        </>
      )}
      {payments.length > visibleCount && (
        <Button
          variant="text"
          label={t('payments.client.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function Total({
  label,
  amountPence,
  color,
}: {
  label: string;
  amountPence: number;
  color: ColorName;
}) {
  const amount = formatMoney(amountPence);
  return (
    <Stack
      style={styles.total}
      gap="none"
      accessible
      aria-label={`${label} ${amount}`}
      role="group">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline" color={color} tabular>
        {amount}
      </Text>
    </Stack>
  );
}

function ClientPaymentRow({payment}: {payment: PaymentResponse}) {
  const {t} = useTranslation();
  const state = getDisplayState(payment);
  return (
    <PaymentRow
      ids={{clientId: payment.clientId, paymentId: payment.id}}
      title={formatDate(payment.paidAt ?? payment.createdAt)}
      subtitle={t(`payments.methods.${payment.method}`)}
      method={payment.method}
      amountPence={payment.amountPence}
      chip={{label: t(`payments.states.${state}`), tone: STATE_TONES[state]}}
    />
  );
}

const styles = StyleSheet.create({total: {flexGrow: 1}});
