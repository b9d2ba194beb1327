import {zodResolver} from '@hookform/resolvers/zod';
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
import {Card} from '../../components/Card';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {FormScreen} from '../../components/forms/FormScreen';
import {SelectField} from '../../components/forms/SelectField';
import {FormTextField} from '../../components/forms/TextField';
import {SwitchRow} from '../../components/ListRow';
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

  function setIsPregnancy(isPregnancy: boolean) {
    const todayDate = getLocalDate(clock.getNow());
    dueDate.field.onChange(
      isPregnancy ? addDays(todayDate, INITIAL_DAYS_UNTIL_DUE) : null,
    );
  }

  const saveAlert = (values: z.output<typeof schema>) =>
    alert
      ? updateAlert({alertId: alert.id, alertPatch: values}).unwrap()
      : createAlert({clientId: client.id, ...values}).unwrap();

  return (
    <FormScreen
      title={t(`clients.alerts.form.${alert ? 'editTitle' : 'newTitle'}`)}
      subtitle={client.name}
      form={form}
      saveLabel={t('clients.alerts.form.save')}
      savedMessage={t('clients.alerts.form.saved')}
      onSave={saveAlert}>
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
    </FormScreen>
  );
}
