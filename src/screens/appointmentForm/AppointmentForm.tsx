import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {useForm, useWatch, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import {formatDayAndTime} from '../../utils/dates';
import {
  appointmentSchema,
  getStart,
  type AppointmentValues,
} from './appointmentValues';
import {ClientCard} from './ClientCard';
import {TimeCard} from './TimeCard';
import {TreatmentCard} from './TreatmentCard';
import {useSaveAppointment} from './useSaveAppointment';

interface AppointmentFormProps {
  /** Undefined for a new appointment. */
  appointment?: AppointmentResponse;
  defaultValues: AppointmentValues;
  prefillsTreatment?: boolean;
}

export function AppointmentForm({
  appointment,
  defaultValues,
  prefillsTreatment = false,
}: AppointmentFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(appointmentSchema),
  });
  const {control, formState} = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [date, time] = useWatch({control, name: ['date', 'time']});
  const saveAppointment = useSaveAppointment(form, appointment);
  const isMovable = !appointment || appointment.status === 'booked';

  async function submitValues(values: AppointmentValues) {
    try {
      const saved = await saveAppointment(values);
      if (!saved) {
        scrollRef.current?.scrollToEnd();
        return;
      }
      showToast(
        appointment
          ? t('appointmentForm.saved')
          : t('appointmentForm.booked', {time: formatDayAndTime(saved.start)}),
      );
      allowLeaving();
      closeScreen(navigation);
    } catch (error) {
      showFormError(form, error);
    }
  }

  function scrollToError(errors: FieldErrors<AppointmentValues>) {
    if (errors.clientId || errors.name) {
      scrollRef.current?.scrollTo({y: 0});
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  const bookLabel = time
    ? t('appointmentForm.bookAt', {
        time: formatDayAndTime(getStart(date, time)),
      })
    : t('appointmentForm.book');
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title={t(
            appointment
              ? 'appointmentForm.editTitle'
              : 'appointmentForm.newTitle',
          )}
          subtitle={
            appointment &&
            `${appointment.clientName} · ${formatDayAndTime(appointment.start)}`
          }
        />
      }
      footer={
        <Button
          fill
          needsConnection
          label={appointment ? t('appointmentForm.save') : bookLabel}
          onPress={form.handleSubmit(submitValues, scrollToError)}
        />
      }>
      {isMovable && <ClientCard form={form} />}
      <TreatmentCard
        form={form}
        appointment={appointment}
        isMovable={isMovable}
        prefillsTreatment={prefillsTreatment}
      />
      {isMovable && <TimeCard form={form} appointment={appointment} />}
      <Card>
        <FormTextField
          control={control}
          name="note"
          multiline
          icon="note-text-outline"
          label={t('appointmentForm.note')}
          hint={t('appointmentForm.noteHint')}
        />
      </Card>
      {!appointment &&
        !formState.isDirty &&
        !!defaultValues.time &&
        !defaultValues.clientId && (
          <Button
            variant="text"
            icon="coffee-outline"
            label={t('appointmentForm.time.blockInstead')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('TimeOffForm', {date, time}),
              )
            }
          />
        )}
    </Screen>
  );
}
