import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetAccountDeletionPreviewQuery} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextField} from '../../components/forms/TextField';
import {Header} from '../../components/Header';
import {PointList} from '../../components/PointList';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useSessionManager} from '../../context/SessionContext';
import type {ScreenProps} from '../../navigation/routes';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const [confirmation, setConfirmation] = useState('');
  const {data: preview} = useGetAccountDeletionPreviewQuery();
  return (
    <Screen
      header={<Header title={t('account.delete.title')} />}
      footer={
        <Button
          fill
          needsConnection
          variant="danger"
          label={t('account.delete.action')}
          disabled={confirmation.trim() !== CONFIRMATION_WORD}
          onPress={() => sessionManager.deleteAccount()}
        />
      }>
      {!!preview?.upcomingAppointmentCount && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('account.delete.upcoming', {
            count: preview.upcomingAppointmentCount,
          })}
          message={t('account.delete.upcomingMessage')}
        />
      )}
      <Card title={t('account.delete.exportTitle')}>
        <Text variant="label" color="textSecondary">
          {t('account.delete.exportMessage')}
        </Text>
        <Button
          variant="secondary"
          icon="folder-download-outline"
          label={t('account.export.title')}
          onPress={() => navigation.navigate('ExportPractice')}
        />
      </Card>
      <Card title={t('account.delete.consequencesTitle')}>
        <PointList
          iconColor="error"
          points={[
            {icon: 'trash-can-outline', text: t('account.delete.records')},
            {icon: 'link-variant-off', text: t('account.delete.bookings')},
            {
              icon: 'calendar-remove-outline',
              text: t('account.delete.calendar'),
            },
            {
              icon: 'credit-card-outline',
              text: t('account.delete.subscription'),
            },
          ]}
        />
        <TextField
          label={t('account.delete.confirmation', {word: CONFIRMATION_WORD})}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
