import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  useCreateAlertMutation,
  useUpdateAlertMutation,
  type AlertLevel,
  type AlertResponse,
  type ClientResponse,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {SelectField} from '../../components/forms/SelectField';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import type {ScreenProps} from '../../navigation/routes';
import {addDays, getLocalDate} from '../../utils/dates';
import {LEVEL_ICONS} from './alerts/AlertCard';
import {
  createLimitedText,
  createOptionalText,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from './form/clientFormValues';
import {RecordGate} from './RecordGate';

const LEVELS = Object.keys(LEVEL_ICONS) as AlertLevel[];
/** Mid-pregnancy, from where the date picker is closest to any due date. */
const INITIAL_DAYS_UNTIL_DUE = 140;

export function AlertFormScreen({route}: ScreenProps<'AlertForm'>) {
  const {clientId, alertId} = route.params;
  return (
    <RecordGate clientId={clientId}>
      {({client, alerts}) => (
        <AlertForm
          client={client}
          alert={alerts.find(({id}) => id === alertId)}
        />
      )}
    </RecordGate>
  );
}

interface AlertFormProps {
  client: ClientResponse;
  alert?: AlertResponse;
}

function AlertForm({client, alert}: AlertFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const [createAlert] = useCreateAlertMutation();
  const [updateAlert] = useUpdateAlertMutation();
  const schema = z.object({
    level: z.enum(LEVELS),
    title: createLimitedText(MAX_NAME_LENGTH).min(
      1,
      t('clients.alerts.form.titleRequired'),
    ),
    details: createOptionalText(MAX_SHORT_TEXT_LENGTH),
    dueDate: z.string().nullable(),
  });
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      level: alert?.level ?? 'check_first',
      title: alert?.title ?? '',
      details: alert?.details ?? '',
      dueDate: alert?.dueDate ?? null,
    },
    resolver: zodResolver(schema),
  });
  const {control} = form;
  const level = useController({control, name: 'level'});
  const dueDate = useController({control, name: 'dueDate'});
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function setIsPregnancy(isPregnancy: boolean) {
    const todayDate = getLocalDate(clock.getNow());
    dueDate.field.onChange(
      isPregnancy ? addDays(todayDate, INITIAL_DAYS_UNTIL_DUE) : null,
    );
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      await (alert
        ? updateAlert({alertId: alert.id, alertPatch: values}).unwrap()
        : createAlert({clientId: client.id, ...values}).unwrap());
      showToast(t('clients.alerts.form.saved'));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t(`clients.alerts.form.${alert ? 'editTitle' : 'newTitle'}`)}
          subtitle={client.name}
        />
      }
      footer={
        <Button
          fill
          needsConnection
          label={t('clients.alerts.form.save')}
          onPress={submitForm}
        />
      }>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('clients.alerts.form.title')}
          placeholder={t('clients.alerts.form.titlePlaceholder')}
        />
        <SelectField
          label={t('clients.alerts.form.level')}
          icon={LEVEL_ICONS[level.field.value]}
          options={LEVELS.map(value => ({
            value,
            label: t(`common.alerts.levels.${value}`),
            icon: LEVEL_ICONS[value],
          }))}
          value={level.field.value}
          onChange={level.field.onChange}
        />
        <FormTextField
          multiline
          control={control}
          name="details"
          label={t('clients.alerts.form.details')}
          placeholder={t('clients.alerts.form.detailsPlaceholder')}
        />
        <SwitchRow
          title={t('clients.alerts.form.pregnancy')}
          subtitle={t('clients.alerts.form.pregnancyHint')}
          value={dueDate.field.value !== null}
          onChange={setIsPregnancy}
        />
        {dueDate.field.value !== null && (
          <DateTimeField
            mode="date"
            icon="calendar-outline"
            label={t('clients.alerts.form.dueDate')}
            value={dueDate.field.value}
            error={dueDate.fieldState.error?.message}
            onChange={dueDate.field.onChange}
          />
        )}
      </Card>
    </Screen>
  );
}
