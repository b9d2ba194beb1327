import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {NoteContent} from '../../store/slices/drafts';
import type {ScoreFieldName} from './noteContent';
import {useNoteField, type NoteEditor} from './NoteEditor';
import {PainSlider} from './PainSlider';

interface PainCardProps {
  editor: NoteEditor;
  lastNote?: NoteContent;
}

export function PainCard(props: PainCardProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasScoreAfter = useNoteField(props.editor, 'painScoreAfter') !== null;
  return (
    <Card>
      <PainScore {...props} field="painScore" />
      <Divider />
      {isExpanded || hasScoreAfter ? (
        <PainScore {...props} field="painScoreAfter" />
      ) : (
        <Button
          variant="text"
          icon="plus"
          label={t('notes.pain.addAfter')}
          onPress={() => setIsExpanded(true)}
          style={styles.inlineControl}
        />
      )}
    </Card>
  );
}

function PainScore({
  editor,
  lastNote,
  field,
}: PainCardProps & {field: ScoreFieldName}) {
  const {t} = useTranslation();
  const score = useNoteField(editor, field);
  const lastScore = lastNote?.[field] ?? null;
  const label = t(`notes.fields.${field}`);
  return (
    <Stack gap="xs">
      <Row gap="none">
        <Row fill wrap gap="none" style={styles.spread}>
          <Text role="heading" weight="semibold">
            {label}
          </Text>
          <Text variant="label" color="textSecondary">
            {score === null ? (
              t('notes.pain.notRecorded')
            ) : (
              <Text variant="label" weight="bold">
                {score}
              </Text>
            )}
            {lastScore !== null &&
              ` · ${t('notes.pain.lastTime', {score: lastScore})}`}
          </Text>
        </Row>
        {score !== null && (
          <IconButton
            icon="close-circle-outline"
            label={t('notes.pain.clear', {label})}
            onPress={() => editor.edit({[field]: null})}
            style={styles.clearButton}
          />
        )}
      </Row>
      <PainSlider
        label={label}
        score={score}
        onChange={newScore => editor.edit({[field]: newScore})}
      />
      <Row aria-hidden style={styles.spread}>
        <Text variant="caption" color="textSecondary">
          {t('notes.pain.lowest')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('notes.pain.highest')}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  spread: {justifyContent: 'space-between', columnGap: 8},
  inlineControl: {marginVertical: -8},
  clearButton: {marginVertical: -12, marginRight: -10},
});
