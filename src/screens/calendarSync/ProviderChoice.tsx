import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CalendarConnectionKind} from '../../api/generated';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PointList} from '../../components/PointList';
import {listProviderIds, PROVIDERS} from './providers';

export function ProviderChoice() {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('calendarSync.intro.title')}>
        <PointList
          points={[
            {
              icon: 'calendar-check-outline',
              text: t('calendarSync.intro.busyTimes'),
            },
            {
              icon: 'shield-lock-outline',
              text: t('calendarSync.intro.privacy'),
            },
          ]}
        />
      </Card>
      <SectionTitle>{t('calendarSync.twoWay')}</SectionTitle>
      <ProviderList kind="caldav" />
      <SectionTitle>{t('calendarSync.byLink')}</SectionTitle>
      <ProviderList kind="ical_url" />
    </>
  );
}

function ProviderList({kind}: {kind: CalendarConnectionKind}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {listProviderIds(kind).map(providerId => (
        <ListRow
          key={providerId}
          needsConnection
          icon={PROVIDERS[providerId].icon}
          title={t(`calendarSync.providers.${providerId}.name`)}
          onPress={() => navigation.navigate('CalendarConnect', {providerId})}
        />
      ))}
    </ListCard>
  );
}
