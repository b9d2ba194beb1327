import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TabHeader} from '../../components/Header';
import {FloatingButton, IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonCards} from '../../components/Skeleton';
import {MAX_PINNED_TEXT_SCALE, Text} from '../../components/Text';
import {useTodayDate} from '../../context/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {useDirectory} from '../../store/queries';
import {ClientList} from './list/ClientList';
import {NoClients, NoClientsInFilter, NoMatches} from './list/EmptyStates';
import {FilterBar} from './list/FilterBar';
import {selectClients, type ClientFilter} from './list/filters';
import {ListHeader} from './list/ListHeader';
import {SearchField} from './list/SearchField';
import {groupByInitial} from './list/sections';

export function ClientsScreen({navigation}: ScreenProps<'Clients'>) {
  const {t} = useTranslation();
  const directory = useDirectory();
  const todayDate = useTodayDate();
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [searchText, setSearchText] = useState('');

  const clients = useMemo(
    () => selectClients(directory.data ?? [], filter, searchText, todayDate),
    [directory.data, filter, searchText, todayDate],
  );
  const sections = useMemo(
    () =>
      searchText
        ? [{entries: clients.map(({entry}) => entry)}]
        : groupByInitial(clients),
    [clients, searchText],
  );
  const openClient = useCallback(
    (clientId: string) => navigation.navigate('ClientDetail', {clientId}),
    [navigation],
  );

  if (!directory.data?.length) {
    return (
      <Screen
        header={<TabHeader title={t('clients.title')} />}
        onRefresh={directory.refetch}>
        <QueryState query={directory} skeleton={<SkeletonCards count={6} />}>
          {() => <NoClients />}
        </QueryState>
      </Screen>
    );
  }

  const headerActions = (
    <>
      <Text
        tabular
        maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
        variant="label"
        color="onHeader"
        aria-label={t('clients.count', {count: clients.length})}>
        {clients.length}
      </Text>
      <IconButton
        icon="tray-arrow-down"
        label={t('clients.importClients')}
        color="onHeader"
        backgroundColor="headerControl"
        onPress={() => navigation.navigate('ImportClients')}
      />
    </>
  );
  const emptyState = searchText ? (
    <NoMatches searchText={searchText}>
      {filter !== 'all' && (
        <Button
          variant="secondary"
          label={t('clients.search.searchAll')}
          onPress={() => setFilter('all')}
        />
      )}
    </NoMatches>
  ) : (
    <NoClientsInFilter filter={filter} />
  );

  return (
    <Screen
      scrolls={false}
      header={
        <TabHeader title={t('clients.title')} actions={headerActions}>
          <SearchField onSearch={setSearchText} />
        </TabHeader>
      }
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('clients.addClient')}
          onPress={() => navigation.navigate('ClientForm')}
        />
      }>
      <ClientList
        sections={sections}
        todayDate={todayDate}
        scrollResetKey={`${filter} ${searchText}`}
        header={
          <ListHeader>
            <FilterBar value={filter} onChange={setFilter} />
          </ListHeader>
        }
        emptyState={emptyState}
        onSelect={openClient}
        onRefresh={directory.refetch}
      />
    </Screen>
  );
}
