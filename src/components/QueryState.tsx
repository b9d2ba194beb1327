import type {ReactNode} from 'react';
import type {Query} from '../store/queries';
import {ErrorState} from './EmptyState';
import {SkeletonCards} from './Skeleton';

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the query's data or, until there is some, its skeleton or its error with a retry. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isReadingStorage) {
    return null;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
