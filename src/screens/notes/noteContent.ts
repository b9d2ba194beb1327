import {t} from 'i18next';
import {
  getNoteContent,
  type Draft,
  type NoteContent,
} from '../../store/slices/drafts';
import {formatAreas, mergeAreas} from './bodyAreas';

export const MAX_TEXT_LENGTH = 20_000;
export const TEXT_FIELDS = [
  'subjective',
  'objective',
  'assessment',
  'plan',
] as const;
export const SCORE_FIELDS = ['painScore', 'painScoreAfter'] as const;
const NOTE_FIELDS = [...TEXT_FIELDS, 'bodyAreas', ...SCORE_FIELDS] as const;

export type TextFieldName = (typeof TEXT_FIELDS)[number];
export type ScoreFieldName = (typeof SCORE_FIELDS)[number];
type NoteFieldName = keyof NoteContent;

export function hasText(content: NoteContent): boolean {
  return TEXT_FIELDS.some(field => content[field].trim() !== '');
}

/** The field's value as a therapist reads it; empty if it has none. */
export function formatField(
  content: NoteContent,
  field: NoteFieldName,
): string {
  const value = content[field];
  if (Array.isArray(value)) {
    return formatAreas(value);
  }
  return typeof value === 'number'
    ? t('notes.pain.score', {score: value})
    : (value ?? '').trim();
}

export function listDifferingFields(
  first: NoteContent,
  second: NoteContent,
): NoteFieldName[] {
  return NOTE_FIELDS.filter(
    field => formatField(first, field) !== formatField(second, field),
  );
}

/** Starts a sentence with `phrase`, and leaves it open for "Tight" to become "Tight left calf". */
export function appendPhrase(text: string, phrase: string): string {
  if (text.trim() === '' || text.endsWith('\n')) {
    return `${text.trimStart()}${phrase} `;
  }
  const existingText = text.trimEnd();
  return `${existingText}${/[.,:;!?]$/.test(existingText) ? '' : '.'} ${phrase} `;
}

/** Both texts, unless one already continues the other. */
function joinTexts(first: string, second: string): string {
  if (first.startsWith(second.trimEnd())) {
    return first;
  }
  return second.startsWith(first.trimEnd())
    ? second
    : `${first.trimEnd()}\n${second}`;
}

export function mapTextFields<Value>(
  getValue: (field: TextFieldName) => Value,
) {
  return Object.fromEntries(
    TEXT_FIELDS.map(field => [field, getValue(field)]),
  ) as Record<TextFieldName, Value>;
}

/** The text and areas of `lastNote`, followed by those of `current`. Scores are never copied. */
export function copyLastNote(
  lastNote: NoteContent,
  current: NoteContent,
): Partial<NoteContent> {
  return {
    ...mapTextFields(field => joinTexts(lastNote[field], current[field])),
    bodyAreas: mergeAreas(lastNote.bodyAreas, current.bodyAreas),
  };
}

export interface Versions {
  /** The content from which `local` was edited. */
  base: NoteContent;
  local: NoteContent;
  remote: NoteContent;
}

export function getVersions(draft: Draft, remoteNote: NoteContent): Versions {
  return {
    base: getNoteContent(draft.baseNote),
    local: draft.content,
    remote: getNoteContent(remoteNote),
  };
}

/** A field edited on one side takes that edit. One edited on both keeps both texts, or the local score. */
export function mergeVersions({base, local, remote}: Versions): NoteContent {
  function mergeField<Field extends NoteFieldName>(
    field: Field,
    combine: (
      remoteValue: NoteContent[Field],
      localValue: NoteContent[Field],
    ) => NoteContent[Field],
  ) {
    const baseText = formatField(base, field);
    if (formatField(local, field) === baseText) {
      return remote[field];
    }
    return formatField(remote, field) === baseText
      ? local[field]
      : combine(remote[field], local[field]);
  }
  const chooseScore = (remoteScore: number | null, localScore: number | null) =>
    localScore ?? remoteScore;

  return {
    ...mapTextFields(field => mergeField(field, joinTexts)),
    bodyAreas: mergeField('bodyAreas', mergeAreas),
    painScore: mergeField('painScore', chooseScore),
    painScoreAfter: mergeField('painScoreAfter', chooseScore),
  };
}

/** What was written locally and is missing from `remote`, as the text of an addendum. */
export function describeLocalEdits({base, local, remote}: Versions): string {
  const editedFields = listDifferingFields(local, base);
  return listDifferingFields(local, remote)
    .filter(field => editedFields.includes(field) && formatField(local, field))
    .map(field => `${t(`notes.fields.${field}`)}: ${formatField(local, field)}`)
    .join('\n');
}
