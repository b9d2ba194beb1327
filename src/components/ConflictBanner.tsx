import {isApiError} from '../api/errors';
import type {Conflict} from '../api/generated';
import {Banner} from './Banner';

/** The scheduling conflicts that a 409 lists; none for any other error. */
export function getConflicts(error: unknown): Conflict[] {
  return (
    (isApiError<{conflicts?: Conflict[]}>(error) && error.body?.conflicts) || []
  );
}

export function formatConflicts(conflicts: Conflict[]): string {
  const prefix = conflicts.length > 1 ? '• ' : '';
  return conflicts.map(({message}) => prefix + message).join('\n');
}

/** It renders nothing without conflicts. */
export function ConflictBanner({
  title,
  conflicts,
}: {
  title: string;
  conflicts: Conflict[];
}) {
  if (conflicts.length === 0) {
    return null;
  }
  const tone = conflicts.every(({canOverride}) => canOverride)
    ? 'warning'
    : 'error';
  return (
    <Banner tone={tone} title={title} message={formatConflicts(conflicts)} />
  );
}
