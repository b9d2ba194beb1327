import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useClientRecord} from '../../store/queries';
import {getFirstName} from '../../utils/names';
import {SendOptions, type SendProps} from './SendOptions';
import {useIntakeLink} from './useIntakeLink';

export function SendIntakeScreen({route}: ScreenProps<'SendIntake'>) {
  const {t} = useTranslation();
  const {clientId, appointmentId} = route.params;
  const query = useClientRecord(clientId);
  const record = query.data;
  return (
    <Screen
      header={
        <Header title={t('intake.sendForm')} subtitle={record?.client.name} />
      }
      onRefresh={query.refetch}
      footer={
        record?.client.email ? (
          <EmailButton record={record} appointmentId={appointmentId} />
        ) : null
      }>
      <QueryState query={query}>
        {loadedRecord => (
          <SendOptions record={loadedRecord} appointmentId={appointmentId} />
        )}
      </QueryState>
    </Screen>
  );
}

function EmailButton({record, appointmentId}: SendProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openForm, createLink, confirmReplacement} = useIntakeLink(
    record,
    appointmentId,
  );

  async function emailForm() {
    if (await confirmReplacement()) {
      await createLink(true);
      showToast(
        t('intake.send.emailed', {name: getFirstName(record.client.name)}),
      );
      closeScreen(navigation);
    }
  }

  return (
    <Button
      fill
      needsConnection
      icon="email-outline"
      label={t(openForm ? 'intake.send.emailAgain' : 'intake.send.email')}
      onPress={emailForm}
    />
  );
}
