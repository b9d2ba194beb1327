import type {ReactNode} from 'react';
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
  const query = useClientRecord(clientId);
  return query.data ? (
    children(query.data, query.refetch)
  ) : (
    <PendingScreen title={title} query={query} />
  );
}
