import type {ReactNode} from 'react';
import type {ClientRecord} from '../../api/generated';
import {Header} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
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
    <Screen header={<Header title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
