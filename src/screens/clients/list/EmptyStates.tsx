import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {IconName} from '../../../components/Icon';
import {useAdapters} from '../../../context/AdaptersContext';
import {usePractice} from '../../../store/hooks';
import type {ClientFilter} from './filters';

const FILTER_ICONS: Record<ClientFilter, IconName> = {
  all: 'archive-outline',
  bookedIn: 'calendar-blank-outline',
  notSeenLately: 'account-clock-outline',
  archived: 'archive-outline',
};

export function NoClients() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useAdapters();
  const {account} = usePractice();
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={t('clients.empty.title')}
      message={t('clients.empty.message')}>
      <Button
        needsConnection
        icon="plus"
        label={t('clients.addClient')}
        onPress={() => navigation.navigate('ClientForm')}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('clients.shareBookingLink')}
        onPress={() => sharing.shareText(account.bookingUrl)}
      />
      <Button
        variant="text"
        label={t('clients.importClients')}
        onPress={() => navigation.navigate('ImportClients')}
      />
    </EmptyState>
  );
}

export function NoClientsInFilter({filter}: {filter: ClientFilter}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`clients.empty.${filter}.title`)}
      message={t(`clients.empty.${filter}.message`)}
    />
  );
}

export function NoMatches({
  searchText,
  children,
}: PropsWithChildren<{searchText: string}>) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('clients.search.noMatchTitle', {query: searchText})}
      message={t('clients.search.noMatchMessage')}>
      {children}
    </EmptyState>
  );
}
