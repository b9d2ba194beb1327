import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {PendingScreen} from '../../components/PendingScreen';
import {useClientRecord} from '../../store/queries';

interface RecordGateProps {
  clientId: string;
  title?: string;
  children(record: ClientRecord, refetch: () => unknown): ReactNode;
}

/** Renders the screen that `children` builds or, until the record has loaded, a waiting screen. */
export function RecordGate({clientId, title, children}: RecordGateProps) {
  const {t} = useTranslation();
  const query = useClientRecord(clientId);
  // A title would only flash during the moment that the phone's copy takes to read.
  const defaultTitle = query.isReadingStorage
    ? undefined
    : t('clients.detail.title');
  return query.data ? (
    children(query.data, query.refetch)
  ) : (
    <PendingScreen title={title ?? defaultTitle} query={query} />
  );
}
