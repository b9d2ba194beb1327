import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../store/hooks';
import {getVisitIds, type Visit} from '../../store/queries';
import {isDraftUnsent} from '../../store/slices/drafts';
import {getShortfallPence, isOccupying} from '../../utils/appointments';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

/** The state of the visit's intake form, note and payment. Each row leads to its next step. */
export function VisitTasks({visit}: {visit: Visit}) {
  return (
    <ListCard>
      {isOccupying(visit.appointment) && <IntakeRow visit={visit} />}
      <NoteRow visit={visit} />
      <PaymentRow visit={visit} />
    </ListCard>
  );
}

function IntakeRow({visit: {appointment, record}}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, intakeState} = appointment;
  const form = record?.intakeForms.find(({completedAt}) => completedAt);

  if (intakeState === 'done' && form?.completedAt) {
    return (
      <ListRow
        icon="clipboard-check-outline"
        title={t('appointment.intake.title')}
        subtitle={t('appointment.intake.completed', {
          date: formatDate(form.completedAt),
        })}
        onPress={() =>
          navigation.navigate('IntakeForm', {clientId, intakeFormId: form.id})
        }
      />
    );
  }
  return (
    <ListRow
      needsConnection
      icon="clipboard-text-outline"
      title={t(
        intakeState === 'missing'
          ? 'appointment.intake.send'
          : 'appointment.intake.title',
      )}
      subtitle={
        intakeState === 'done'
          ? t('common.intake.done')
          : t(`appointment.intake.${intakeState}`)
      }
      onPress={() =>
        navigation.navigate('SendIntake', getVisitIds(appointment))
      }
    />
  );
}

function NoteRow({visit: {appointment}}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useAppSelector(
    state => state.drafts.byAppointmentId[appointment.id],
  );
  const noteState =
    appointment.noteState === 'none' &&
    draft &&
    (draft.baseNote || isDraftUnsent(draft))
      ? 'draft'
      : appointment.noteState;
  return (
    <ListRow
      icon={
        noteState === 'signed'
          ? 'file-lock-outline'
          : 'file-document-edit-outline'
      }
      title={t('appointment.note.title')}
      subtitle={t(`appointment.note.${noteState}`)}
      onPress={() => navigation.navigate('SoapNote', getVisitIds(appointment))}
    />
  );
}

function getPaymentSummaryKey(appointment: AppointmentResponse) {
  if (appointment.paymentState === 'unpaid' && !isOccupying(appointment)) {
    return 'optionalFee';
  }
  return getShortfallPence(appointment) > 0
    ? 'paidBelowPrice'
    : appointment.paymentState;
}

function PaymentRow({visit: {appointment, record}}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, paymentState, paidPence, pricePence} = appointment;
  const payments =
    record?.payments.filter(
      ({appointmentId}) => appointmentId === appointment.id,
    ) ?? [];
  const settledPayment = payments.find(({status}) => status === paymentState);
  const failureReason =
    payments[0]?.status === 'failed' && payments[0].failureReason;
  const summary = t(
    `appointment.payment.${getPaymentSummaryKey(appointment)}`,
    {
      shortfall: formatMoney(getShortfallPence(appointment)),
      amount: formatMoney(paymentState === 'paid' ? paidPence : pricePence),
    },
  );
  const takePayment = () =>
    navigation.navigate('TakePayment', getVisitIds(appointment));

  if (!settledPayment) {
    return (
      <ListRow
        needsConnection
        icon="credit-card-outline"
        title={t(
          paymentState === 'unpaid'
            ? 'appointment.takePayment'
            : 'appointment.payment.title',
        )}
        subtitle={
          failureReason
            ? t('appointment.payment.failed', {reason: failureReason})
            : summary
        }
        onPress={takePayment}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="credit-card-check-outline"
        title={t('appointment.payment.title')}
        subtitle={summary}
        onPress={() =>
          navigation.navigate('PaymentDetail', {
            clientId,
            paymentId: settledPayment.id,
          })
        }
      />
      <Button
        needsConnection
        variant="text"
        label={t(
          paymentState === 'paid'
            ? 'appointment.payment.extra'
            : 'appointment.takePayment',
        )}
        onPress={takePayment}
      />
    </>
  );
}
