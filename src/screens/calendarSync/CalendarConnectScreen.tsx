import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  useConnectCalendarMutation,
  useDiscoverCalendarsMutation,
  type ExternalCalendar,
  type NewCalendarConnection,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {PointList} from '../../components/PointList';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {CalendarChoice} from './CalendarChoice';
import {useCalendarStatus} from './calendarStatus';
import {PROVIDERS} from './providers';

const STEP_ICONS = [
  'numeric-1-circle-outline',
  'numeric-2-circle-outline',
  'numeric-3-circle-outline',
] as const;
const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function CalendarConnectScreen({
  navigation,
  route,
}: ScreenProps<'CalendarConnect'>) {
  const {t} = useTranslation();
  const {providerId} = route.params;
  const provider = PROVIDERS[providerId];
  const isCaldav = provider.kind === 'caldav';
  // When reconnecting, this holds the revoked connection's address, user name and calendar.
  const {data: status} = useCalendarStatus();
  const [discoverCalendars] = useDiscoverCalendarsMutation();
  const [connectCalendar] = useConnectCalendarMutation();
  const [calendars, setCalendars] = useState<ExternalCalendar[]>();
  const minCredentialLength = isCaldav ? 1 : 0;
  const schema = z.object({
    url: z.string().trim().min(1, t('calendarSync.connect.urlRequired')),
    username: z
      .string()
      .trim()
      .min(minCredentialLength, t('calendarSync.connect.usernameRequired')),
    password: z
      .string()
      .trim()
      .min(minCredentialLength, t('calendarSync.connect.passwordRequired')),
  });
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      url: status?.url ?? provider.url ?? '',
      username: status?.username ?? '',
      password: '',
    },
    resolver: zodResolver(schema),
  });
  const {control} = form;
  const {isSubmitting} = form.formState;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveConnection(connection: NewCalendarConnection) {
    await connectCalendar(connection).unwrap();
    showToast(t('calendarSync.connect.connected'));
    allowLeaving();
    closeScreen(navigation);
  }

  const submitForm = form.handleSubmit(async account => {
    try {
      if (isCaldav) {
        setCalendars((await discoverCalendars(account).unwrap()).items);
      } else {
        await saveConnection({url: account.url});
      }
    } catch (error) {
      showFormError(form, error);
    }
  });

  const submitFromKeyboard = () => isSubmitting || submitForm();

  if (calendars) {
    return (
      <CalendarChoice
        calendars={calendars}
        previousName={status?.calendarName}
        onConnect={calendarUrl =>
          saveConnection({...form.getValues(), calendarUrl})
        }
        onChangeAccount={() => setCalendars(undefined)}
      />
    );
  }
  return (
    <Screen
      header={
        <Header
          title={t(`calendarSync.providers.${providerId}.name`)}
          subtitle={t(`calendarSync.status.${provider.kind}`)}
        />
      }
      footer={
        <Button
          fill
          needsConnection
          label={t(`calendarSync.connect.${isCaldav ? 'continue' : 'connect'}`)}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Card title={t('calendarSync.connect.help')}>
        <PointList
          points={t(`calendarSync.providers.${providerId}.steps`, {
            returnObjects: true,
          }).map((text, index) => ({icon: STEP_ICONS[index], text}))}
        />
      </Card>
      <Card>
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="url"
          label={t(`calendarSync.connect.${isCaldav ? 'url' : 'link'}`)}
          hint={isCaldav ? undefined : t('calendarSync.connect.linkHint')}
          placeholder="https://"
          icon="link-variant"
          inputMode="url"
          enterKeyHint={isCaldav ? 'next' : 'go'}
          onSubmitEditing={
            isCaldav ? () => form.setFocus('username') : submitFromKeyboard
          }
        />
        {isCaldav && (
          <>
            <FormTextField
              {...VERBATIM_INPUT}
              control={control}
              name="username"
              label={t('calendarSync.connect.username')}
              icon="account-outline"
              inputMode="email"
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
              {...VERBATIM_INPUT}
              secureTextEntry
              control={control}
              name="password"
              label={t('calendarSync.connect.password')}
              hint={t('calendarSync.connect.passwordHint')}
              icon="key-outline"
              enterKeyHint="go"
              onSubmitEditing={submitFromKeyboard}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
