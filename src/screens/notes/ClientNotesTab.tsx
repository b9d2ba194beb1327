import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {Stack} from '../../components/Stack';
import {useAppSelector} from '../../store/hooks';
import {listNoteEntries, listSearchTerms} from './noteSearch';
import {NoteSummaryCard} from './NoteSummaryCard';

/** As many as fit on the screen. The others follow once it has been drawn. */
const FIRST_FRAME_NOTE_COUNT = 3;
const PAGE_SIZE = 10;

export function ClientNotesTab({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const drafts = useAppSelector(state => state.drafts.byAppointmentId);
  const entries = useMemo(
    () => listNoteEntries(record, drafts),
    [record, drafts],
  );
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const renderedCount = useDeferredValue(visibleCount, FIRST_FRAME_NOTE_COUNT);
  const terms = listSearchTerms(query);
  const matches = entries.filter(entry =>
    terms.every(term => entry.searchText.includes(term)),
  );

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="note-text-outline"
        title={t('notes.list.emptyTitle')}
        message={t('notes.list.emptyMessage')}
      />
    );
  }
  return (
    <Stack>
      <TextField
        hidesLabel
        icon="magnify"
        label={t('notes.list.search')}
        placeholder={t('notes.list.search')}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        trailing={
          query !== '' && (
            <IconButton
              icon="close"
              label={t('notes.list.clearSearch')}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      {matches.length === 0 && (
        <EmptyState
          icon="text-search"
          title={t('notes.list.noMatchTitle')}
          message={t('notes.list.noMatchMessage')}
        />
      )}
      {matches.slice(0, renderedCount).map(entry => (
        <NoteSummaryCard
          key={entry.appointment.id}
          entry={entry}
          terms={terms}
        />
      ))}
      {matches.length > visibleCount && (
        <Button
          variant="text"
          label={t('notes.list.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
