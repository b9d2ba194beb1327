import type {AppointmentResponse, ClientRecord} from '../../api/generated';
import {
  EMPTY_NOTE_CONTENT,
  isDraftUnsent,
  isSameContent,
  type Draft,
  type NoteContent,
} from '../../store/slices/drafts';
import {formatDate, formatMonth} from '../../utils/dates';
import {normalizeSearchText} from '../../utils/clientSearch';
import {formatAreas} from './bodyAreas';
import {TEXT_FIELDS} from './noteContent';
import {findLatestNote} from './noteHistory';

const EXCERPT_LEAD_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 40;

export interface NoteEntry {
  appointment: AppointmentResponse;
  content: NoteContent;
  isSigned: boolean;
  addendumCount: number;
  hasUnsentAddendum: boolean;
  /** The note's fields and addenda that hold text. */
  passages: string[];
  searchText: string;
}

/** One entry for each visit that has a note on the server or unsent text on this phone. */
export function listNoteEntries(
  record: ClientRecord,
  drafts: Record<string, Draft | undefined>,
): NoteEntry[] {
  return record.appointments.flatMap(appointment => {
    const draft = drafts[appointment.id];
    const note = findLatestNote(appointment.id, record, draft);
    const hasUnsentDraft = draft !== undefined && isDraftUnsent(draft);
    const content = hasUnsentDraft ? draft.content : note;
    if (!content || isSameContent(content, EMPTY_NOTE_CONTENT)) {
      return [];
    }
    const addenda = note?.addenda ?? [];
    const passages = [
      ...TEXT_FIELDS.map(field => content[field]),
      ...addenda.map(({text}) => text),
    ]
      .map(text => text.replace(/\s+/g, ' ').trim())
      .filter(Boolean);
    const {start, serviceName} = appointment;
    const labels = [
      formatAreas(content.bodyAreas),
      serviceName,
      formatDate(start),
      formatMonth(start),
    ];
    return {
      appointment,
      content,
      isSigned: !!note?.signedAt && !hasUnsentDraft,
      addendumCount: addenda.length,
      hasUnsentAddendum: !!draft?.addendumText.trim(),
      passages,
      searchText: normalizeSearchText([...passages, ...labels].join(' ')),
    };
  });
}

export function listSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** The note's words from shortly before its first match, or from its start. */
export function listExcerptWords(
  {passages}: NoteEntry,
  terms: string[],
): string[] {
  const words = passages
    .map(text => text.replace(/\.$/, ''))
    .join('. ')
    .split(' ');
  const matchIndex = words.findIndex(word => isMatchingWord(word, terms));
  const startIndex = Math.max(matchIndex - EXCERPT_LEAD_WORD_COUNT, 0);
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT);
  return startIndex > 0 ? ['…', ...excerpt] : excerpt;
}

export function isMatchingWord(word: string, terms: string[]): boolean {
  return terms.some(term => normalizeSearchText(word).includes(term));
}
