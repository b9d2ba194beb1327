import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionSheet} from '../../components/BottomSheet';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {EMPTY_NOTE_CONTENT} from '../../store/slices/drafts';
import type {Theme} from '../../theme';
import {formatDayMonth} from '../../utils/dates';
import {copyLastNote, hasText} from './noteContent';
import type {NoteEditor} from './NoteEditor';
import type {VisitNote} from './useEarlierNotes';

export function LastNoteButton({
  editor,
  lastNote: {note, appointment},
}: {
  editor: NoteEditor;
  lastNote: VisitNote;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isAsking, setIsAsking] = useState(false);
  const addLastNote = () =>
    editor.edit(copyLastNote(note, editor.getContent()));

  return (
    <>
      <Touchable
        style={styles.button}
        onPress={() =>
          hasText(editor.getContent()) ? setIsAsking(true) : addLastNote()
        }>
        <Icon name="content-copy" size={20} color="onPrimaryContainer" />
        <Row fill wrap gap="none" style={styles.labels}>
          <Text variant="label" weight="semibold" color="onPrimaryContainer">
            {t('notes.lastNote.start')}
          </Text>
          <Text variant="label" color="onPrimaryContainer">
            {formatDayMonth(appointment.start)}
          </Text>
        </Row>
        <Icon name="chevron-right" size={20} color="onPrimaryContainer" />
      </Touchable>
      <ActionSheet
        title={t('notes.lastNote.question')}
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        actions={[
          {
            icon: 'text-box-plus-outline',
            title: t('notes.lastNote.keep'),
            subtitle: t('notes.lastNote.keepHint'),
            onPress: addLastNote,
          },
          {
            icon: 'file-replace-outline',
            title: t('notes.lastNote.replace'),
            isDestructive: true,
            onPress: () => editor.edit(copyLastNote(note, EMPTY_NOTE_CONTENT)),
          },
        ]}
      />
    </>
  );
}

const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.primaryContainer,
    },
    labels: {justifyContent: 'space-between', columnGap: spacing.sm},
  });
