import {useTranslation} from 'react-i18next';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {DeferredContent} from '../../components/DeferredContent';
import {TabHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Avatar} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {refreshPractice} from '../../store/sync/syncPractice';
import {CalendarSyncSettingRow} from '../calendarSync/CalendarSyncSettingRow';
import {VibrationCuesRow} from '../liveSession/VibrationCueControls';
import {LockSettingRow} from '../lock/LockSettingRow';
import {TimeOffSettingRow} from '../timeOff/TimeOffSettingRow';
import {summarizeCatalog, summarizeLimits} from './summaries';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {account, locations, services, limits, phrases} = usePractice();

  return (
    <Screen
      header={<TabHeader title={t('settings.title')} />}
      heroCard={<ProfileCard onPress={() => navigation.navigate('Profile')} />}
      onRefresh={() => dispatch(refreshPractice())}>
      <SectionTitle>{t('settings.sections.booking')}</SectionTitle>
      <ListCard>
        <ListRow
          icon="link-variant"
          title={t('settings.bookingLink.title')}
          subtitle={t('settings.rows.bookingLinkDetail')}
          onPress={() => navigation.navigate('BookingLink')}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('settings.locations.title')}
          subtitle={summarizeCatalog(locations)}
          onPress={() => navigation.navigate('Locations')}
        />
        <ListRow
          icon="spa-outline"
          title={t('settings.services.title')}
          subtitle={summarizeCatalog(services)}
          onPress={() => navigation.navigate('Services')}
        />
        <ListRow
          icon="heart-outline"
          title={t('settings.limits.title')}
          subtitle={summarizeLimits(limits)}
          onPress={() => navigation.navigate('WellbeingLimits')}
        />
        <TimeOffSettingRow />
        <CalendarSyncSettingRow />
      </ListCard>

      <DeferredContent>
        <SectionTitle>{t('settings.sections.practice')}</SectionTitle>
        <ListCard>
          <ListRow
            icon="chart-bar"
            title={t('settings.rows.takings')}
            subtitle={t('settings.rows.takingsDetail')}
            onPress={() => navigation.navigate('Takings')}
          />
          <ListRow
            icon="clipboard-text-outline"
            title={t('settings.rows.intakeQuestions')}
            subtitle={t('settings.rows.intakeQuestionsDetail')}
            onPress={() => navigation.navigate('IntakeQuestions')}
          />
          <ListRow
            icon="text-box-outline"
            title={t('settings.rows.phrases')}
            subtitle={t('settings.rows.phraseCount', {
              count: Object.values(phrases).flat().length,
            })}
            onPress={() => navigation.navigate('Phrases')}
          />
          <ListRow
            icon="file-import-outline"
            title={t('settings.rows.importClients')}
            subtitle={t('settings.rows.importClientsDetail')}
            onPress={() => navigation.navigate('ImportClients')}
          />
        </ListCard>

        <SectionTitle>{t('settings.sections.phone')}</SectionTitle>
        <ListCard>
          <ListRow
            icon="bell-outline"
            title={t('settings.rows.notifications')}
            subtitle={t(
              `settings.rows.${account.clientRemindersEnabled ? 'remindersOn' : 'remindersOff'}`,
            )}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <VibrationCuesRow />
          <LockSettingRow />
          <ListRow
            icon="account-circle-outline"
            title={t('account.title')}
            subtitle={account.email}
            onPress={() => navigation.navigate('Account')}
          />
        </ListCard>
      </DeferredContent>
    </Screen>
  );
}

function ProfileCard({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const {displayName, practiceName} = usePractice().account;
  return (
    <Card>
      <Touchable
        aria-label={t('settings.editProfile', {name: displayName})}
        onPress={onPress}>
        <Row gap="lg">
          <Avatar name={displayName} size={60} />
          <Stack fill gap="none">
            <Text variant="title" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="label" color="textSecondary">
              {practiceName}
            </Text>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
    </Card>
  );
}
