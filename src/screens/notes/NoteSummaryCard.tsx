import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getVisitIds} from '../../store/queries';
import type {NoteContent} from '../../store/slices/drafts';
import {formatDate} from '../../utils/dates';
import {formatAreas} from './bodyAreas';
import {isMatchingWord, listExcerptWords, type NoteEntry} from './noteSearch';

export function NoteSummaryCard({
  entry,
  terms,
}: {
  entry: NoteEntry;
  terms: string[];
}) {
  const {appointment, content, isSigned, addendumCount} = entry;
  const navigation = useNavigation();
  const painSummary = formatPainSummary(content);
  return (
    <Touchable
      onPress={() => navigation.navigate('SoapNote', getVisitIds(appointment))}>
      <Card>
        <Row>
          <Stack fill gap="none">
            <Text weight="semibold">{formatDate(appointment.start)}</Text>
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {formatAreas(content.bodyAreas) || appointment.serviceName}
            </Text>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
        {entry.passages.length > 0 && (
          <Text variant="label" numberOfLines={2}>
            {listExcerptWords(entry, terms).map((word, index) =>
              isMatchingWord(word, terms) ? (
                <Text
                  key={index}
                  variant="label"
                  weight="bold"
                  color="primary">{`${word} `}</Text>
              ) : (
                `${word} `
              ),
            )}
          </Text>
        )}
        <Row wrap>
          {isSigned ? (
            <StatusChip
              tone="success"
              icon="lock-outline"
              label={t('notes.signed.badge')}
            />
          ) : (
            <StatusChip
              tone="warning"
              icon="pencil-outline"
              label={t('notes.list.draft')}
            />
          )}
          {entry.hasUnsentAddendum && (
            <StatusChip
              tone="warning"
              icon="pencil-outline"
              label={t('notes.addendum.unsent')}
            />
          )}
          {painSummary && <StatusChip label={painSummary} />}
          {addendumCount > 0 && (
            <StatusChip
              tone="neutral"
              label={t('notes.list.addenda', {count: addendumCount})}
            />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

function formatPainSummary({
  painScore: before,
  painScoreAfter: after,
}: NoteContent): string | null {
  if (before === null) {
    return after === null ? null : t('notes.pain.summaryAfter', {score: after});
  }
  return after === null
    ? t('notes.pain.summary', {score: before})
    : t('notes.pain.change', {before, after});
}
