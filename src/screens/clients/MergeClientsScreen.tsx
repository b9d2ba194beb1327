import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useTodayDate} from '../../context/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {useDirectory} from '../../store/queries';
import {findLikelyDuplicates, searchClients} from '../../utils/clientSearch';
import {ClientList} from './list/ClientList';
import {NoMatches} from './list/EmptyStates';
import {ListHeader} from './list/ListHeader';
import {SearchField} from './list/SearchField';
import {MergeReview} from './MergeReview';
import {RecordGate} from './RecordGate';

export function MergeClientsScreen({route}: ScreenProps<'MergeClients'>) {
  const {t} = useTranslation();
  return (
    <RecordGate
      clientId={route.params.clientId}
      title={t('clients.merge.title')}>
      {record => <DuplicatePicker record={record} />}
    </RecordGate>
  );
}

function DuplicatePicker({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const directory = useDirectory();
  const todayDate = useTodayDate();
  const [searchText, setSearchText] = useState('');
  const [otherClientId, setOtherClientId] = useState<string>();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const {client} = record;

  const sections = useMemo(() => {
    const others = (directory.data ?? []).filter(
      ({entry}) => entry.id !== client.id,
    );
    if (searchText) {
      const matches = searchClients(others, searchText);
      return [{entries: matches.map(({entry}) => entry)}];
    }
    const likelyEntries = findLikelyDuplicates(others, client).map(
      ({entry}) => entry,
    );
    return [
      {title: t('clients.merge.likely'), entries: likelyEntries},
      {
        title: t('clients.merge.everyone'),
        entries: others
          .map(({entry}) => entry)
          .filter(entry => !likelyEntries.includes(entry)),
      },
    ];
  }, [directory.data, client, searchText, t]);

  const openReview = useCallback((clientId: string) => {
    setOtherClientId(clientId);
    setIsReviewOpen(true);
  }, []);

  const emptyState = searchText ? (
    <NoMatches searchText={searchText} />
  ) : (
    <EmptyState
      icon="call-merge"
      title={t('clients.merge.emptyTitle')}
      message={t('clients.merge.emptyMessage')}
    />
  );

  return (
    <Screen
      scrolls={!directory.data}
      header={
        <Header title={t('clients.merge.title')} subtitle={client.name}>
          <SearchField onSearch={setSearchText} />
        </Header>
      }>
      <QueryState query={directory}>
        {() => (
          <ClientList
            sections={sections}
            todayDate={todayDate}
            scrollResetKey={searchText}
            header={<ListHeader />}
            emptyState={emptyState}
            onSelect={openReview}
            onRefresh={directory.refetch}
          />
        )}
      </QueryState>
      <BottomSheet
        title={t('clients.merge.reviewTitle')}
        isVisible={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}>
        {otherClientId && (
          <MergeReview
            key={otherClientId}
            record={record}
            otherClientId={otherClientId}
          />
        )}
      </BottomSheet>
    </Screen>
  );
}
