import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/forms/TextField';
import {useStyles} from '../../context/ThemeContext';
import {useAppSelector} from '../../store/hooks';
import type {Theme} from '../../theme';
import {FieldTitle} from './FieldTitle';
import {appendPhrase, MAX_TEXT_LENGTH, type TextFieldName} from './noteContent';
import {useNoteField, type NoteEditor} from './NoteEditor';

interface NoteTextProps {
  editor: NoteEditor;
  field: TextFieldName;
}

export function NoteTextCard({editor, field}: NoteTextProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const phrases = useAppSelector(state => state.practice.phrases[field]);
  return (
    <Card style={phrases.length > 0 && styles.cardWithPhrases}>
      <FieldTitle field={field} />
      <NoteTextInput editor={editor} field={field} />
      {phrases.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.phrases}
          contentContainerStyle={styles.phraseList}>
          {phrases.map(phrase => (
            <Chip
              key={phrase}
              icon="plus"
              label={phrase}
              accessibilityLabel={t('notes.addPhrase', {phrase})}
              onPress={() =>
                editor.edit({
                  [field]: appendPhrase(editor.getContent()[field], phrase),
                })
              }
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

/** It has no `maxLength`, which would cut pasted text short without a word. */
function NoteTextInput({editor, field}: NoteTextProps) {
  const {t} = useTranslation();
  const text = useNoteField(editor, field);
  return (
    <TextField
      multiline
      hidesLabel
      label={t(`notes.fields.${field}`)}
      placeholder={t(`notes.placeholders.${field}`)}
      value={text}
      error={text.length > MAX_TEXT_LENGTH ? t('notes.tooLong') : undefined}
      onChangeText={newText => editor.edit({[field]: newText})}
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    cardWithPhrases: {paddingBottom: spacing.sm},
    phrases: {marginTop: -spacing.xs, marginHorizontal: -spacing.lg},
    phraseList: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  });
