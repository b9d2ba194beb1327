import {useState} from 'react';
import {skipToken} from '@reduxjs/toolkit/query';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useListConflictsQuery,
  useListFreeTimesQuery,
  type AppointmentResponse,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConflictBanner} from '../../components/ConflictBanner';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {IconButton} from '../../components/IconButton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {addDays, formatTime, formatWeekday} from '../../utils/dates';
import {
  changeValues,
  getStart,
  type AppointmentFormControls,
} from './appointmentValues';
import {ClientMailNote} from './ClientMailNote';
import {FreeTimeGrid} from './FreeTimeGrid';

const DEFAULT_OTHER_TIME = '09:00';

export function TimeCard({
  form,
  appointment,
}: {
  form: AppointmentFormControls;
  appointment: AppointmentResponse | undefined;
}) {
  const {t} = useTranslation();
  const {control} = form;
  const {errors} = useFormState({control, name: 'time'});
  const [serviceId, locationId, date, time] = useWatch({
    control,
    name: ['serviceId', 'locationId', 'date', 'time'],
  });
  const [isOtherTimeOpen, setIsOtherTimeOpen] = useState(false);

  const slot = {serviceId, locationId, appointmentId: appointment?.id};
  const start = time && getStart(date, time, appointment);
  const isUnchanged =
    start === appointment?.start &&
    serviceId === appointment.serviceId &&
    locationId === appointment.locationId;
  const freeTimesQuery = useListFreeTimesQuery({...slot, date});
  const freeTimes = freeTimesQuery.currentData?.items.map(formatTime);
  const isFreeTime = freeTimes?.includes(time);
  const conflictsQuery = useListConflictsQuery(
    start && !isUnchanged && isFreeTime === false
      ? {...slot, start}
      : skipToken,
  );
  const conflicts = conflictsQuery.currentData?.items ?? [];
  const hasLoaded = !!freeTimes || freeTimesQuery.isError;
  const showsOtherTime =
    isOtherTimeOpen || (hasLoaded && !!time && !isFreeTime);

  function selectTime(newTime: string, isOtherTime: boolean) {
    changeValues(form, {time: newTime});
    setIsOtherTimeOpen(isOtherTime);
  }
  const selectDate = (newDate: string) =>
    changeValues(form, {date: newDate, time});

  return (
    <Card>
      <DateTimeField
        mode="date"
        icon="calendar-outline"
        label={t('appointmentForm.time.date')}
        value={date}
        onChange={selectDate}
      />
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('appointmentForm.time.previousDay')}
          onPress={() => selectDate(addDays(date, -1))}
        />
        <Stack fill>
          <Text role="heading" weight="semibold" align="center">
            {t('appointmentForm.time.timesOn', {weekday: formatWeekday(date)})}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('appointmentForm.time.nextDay')}
          onPress={() => selectDate(addDays(date, 1))}
        />
      </Row>
      <FreeTimeGrid
        query={{
          data: freeTimes,
          error: freeTimesQuery.error,
          refetch: freeTimesQuery.refetch,
        }}
        selectedTime={time}
        onSelect={newTime => selectTime(newTime, false)}
      />
      {showsOtherTime ? (
        <DateTimeField
          mode="time"
          icon="clock-outline"
          label={t('appointmentForm.time.start')}
          value={time}
          onChange={newTime => selectTime(newTime, true)}
        />
      ) : (
        <Button
          variant="text"
          icon="clock-edit-outline"
          label={t('appointmentForm.time.other')}
          onPress={() => selectTime(time || DEFAULT_OTHER_TIME, true)}
        />
      )}
      {errors.time && conflicts.length === 0 && (
        <Banner tone="error" title={errors.time.message} />
      )}
      <ConflictBanner
        conflicts={conflicts}
        title={t(
          conflicts.every(({canOverride}) => canOverride)
            ? 'appointmentForm.conflicts.overridableTitle'
            : 'appointmentForm.conflicts.blockedTitle',
        )}
      />
      {!!start && !isUnchanged && (
        <ClientMailNote form={form} appointment={appointment} start={start} />
      )}
    </Card>
  );
}
