import {StyleSheet} from 'react-native';
import {isApiError} from '../api/errors';
import type {Conflict} from '../api/generated';
import {Banner} from './Banner';
import {Stack} from './Stack';
import {Text} from './Text';

/** The scheduling conflicts that a 409 lists; none for any other error. */
export function getConflicts(error: unknown): Conflict[] {
  return (
    (isApiError<{conflicts?: Conflict[]}>(error) && error.body?.conflicts) || []
  );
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
    <Banner tone={tone} title={title}>
      <Stack gap="sm" style={styles.list}>
        {conflicts.map(({message}, index) => (
          <Text key={index} variant="label" color={tone}>
            {message}
          </Text>
        ))}
      </Stack>
    </Banner>
  );
}

const styles = StyleSheet.create({list: {paddingTop: 4}});
