import type {Query} from '../store/queries';
import {Header} from './Header';
import {QueryState} from './QueryState';
import {Screen} from './Screen';

/** Shows a query's skeleton or error in place of a screen that cannot render without its data. */
export function PendingScreen({
  title,
  query,
}: {
  title?: string;
  query: Query<unknown>;
}) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
