import {useMemo} from 'react';
import {useDirectory, type Query} from '../../store/queries';
import {buildClientIndex, type IndexedClient} from '../../utils/clientSearch';

/** The directory in alphabetical order, ready to search. */
export function useClientIndex(): Query<IndexedClient[]> {
  const {data: entries, ...query} = useDirectory();
  const data = useMemo(() => entries && buildClientIndex(entries), [entries]);
  return {...query, data};
}
