import {useRef, useState} from 'react';
import {StyleSheet, type ScrollView} from 'react-native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {getErrorMessage} from '../../api/errors';
import {
  useCreateBusyBlockMutation,
  useDeleteBusyBlockMutation,
  useUpdateBusyBlockMutation,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {ConflictBanner, getConflicts} from '../../components/ConflictBanner';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import {addDays, countDaysBetween} from '../../utils/dates';
import {
  buildBlockBody,
  moveStartTime,
  timeOffSchema,
  type TimeOffValues,
} from './timeOffValues';

interface TimeOffFormProps {
  /** Undefined for a new block. */
  blockId?: string;
  defaultValues: TimeOffValues;
}

export function TimeOffForm({blockId, defaultValues}: TimeOffFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const [createBlock] = useCreateBusyBlockMutation();
  const [updateBlock] = useUpdateBusyBlockMutation();
  const [deleteBlock] = useDeleteBusyBlockMutation();
  const [overlapError, setOverlapError] = useState<unknown>();
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(timeOffSchema),
  });
  const {errors, isDirty} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const values = form.watch();

  function changeValues(changes: Partial<TimeOffValues>) {
    form.reset({...values, ...changes}, {keepDefaultValues: true});
    setOverlapError(undefined);
  }

  function closeForm(message: string) {
    showToast(message);
    allowLeaving();
    closeScreen(navigation);
  }

  const saveBlock = form.handleSubmit(async validValues => {
    const body = buildBlockBody(validValues);
    try {
      await (
        blockId
          ? updateBlock({blockId, busyBlockPatch: body})
          : createBlock(body)
      ).unwrap();
      closeForm(t('timeOff.saved'));
    } catch (error) {
      if (getConflicts(error).length > 0) {
        setOverlapError(error);
        scrollRef.current?.scrollTo({y: 0});
      } else {
        showFormError(form, error);
      }
    }
  });

  async function removeBlock(id: string) {
    const isConfirmed = await confirm({
      title: t('timeOff.removeTitle'),
      message: t('timeOff.removeMessage'),
      confirmLabel: t('timeOff.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBlock(id).unwrap();
      closeForm(t('timeOff.removed'));
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title={t(blockId ? 'timeOff.edit' : 'timeOff.add')}
          subtitle={t('timeOff.subtitle')}
        />
      }
      footer={
        <Button
          fill
          needsConnection
          label={t('common.save')}
          onPress={saveBlock}
        />
      }>
      <ConflictBanner
        title={getErrorMessage(overlapError)}
        conflicts={getConflicts(overlapError)}
      />
      <Card style={styles.datesCard}>
        <SwitchRow
          title={t('timeOff.allDay')}
          value={values.isAllDay}
          onChange={isAllDay => changeValues({isAllDay})}
        />
        <DateTimeField
          mode="date"
          icon="calendar-start"
          label={t('timeOff.firstDay')}
          value={values.startDate}
          onChange={startDate =>
            changeValues({
              startDate,
              endDate: addDays(
                startDate,
                Math.max(countDaysBetween(values.startDate, values.endDate), 0),
              ),
            })
          }
        />
        {!values.isAllDay && (
          <DateTimeField
            mode="time"
            icon="clock-outline"
            label={t('timeOff.from')}
            value={values.startTime}
            onChange={startTime =>
              changeValues(moveStartTime(values, startTime))
            }
          />
        )}
        <DateTimeField
          mode="date"
          icon="calendar-end"
          label={t('timeOff.lastDay')}
          value={values.endDate}
          error={errors.endDate?.message}
          onChange={endDate => changeValues({endDate})}
        />
        {!values.isAllDay && (
          <DateTimeField
            mode="time"
            icon="clock-outline"
            label={t('timeOff.until')}
            value={values.endTime}
            error={errors.endTime?.message}
            onChange={endTime => changeValues({endTime})}
          />
        )}
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="label"
          label={t('timeOff.label')}
          placeholder={t('timeOff.labelPlaceholder')}
          hint={t('timeOff.labelHint')}
          icon="tag-outline"
        />
      </Card>
      {blockId && (
        <Button
          variant="danger"
          needsConnection
          icon="delete-outline"
          label={t('timeOff.remove')}
          onPress={() => removeBlock(blockId)}
        />
      )}
    </Screen>
  );
}

// The switch's row has padding of its own.
const styles = StyleSheet.create({datesCard: {paddingTop: 4}});
