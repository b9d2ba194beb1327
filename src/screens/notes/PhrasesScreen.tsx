import {useState} from 'react';
import {useFieldArray, useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useReplacePhrasesMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {FormTextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {practiceReceived} from '../../store/slices/practice';
import {mapTextFields, TEXT_FIELDS, type TextFieldName} from './noteContent';

const MAX_PHRASE_COUNT = 50;
const MAX_PHRASE_LENGTH = 200;

type PhraseValues = Record<TextFieldName, {text: string}[]>;

export function PhrasesScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const practice = usePractice();
  const [replacePhrases] = useReplacePhrasesMutation();
  const [selectedField, setSelectedField] =
    useState<TextFieldName>('subjective');
  const form = useForm<PhraseValues>({
    defaultValues: mapTextFields(field =>
      practice.phrases[field].map(text => ({text})),
    ),
  });

  async function savePhrases(values: PhraseValues) {
    const phrases = await replacePhrases(
      mapTextFields(field =>
        values[field].map(({text}) => text.trim()).filter(Boolean),
      ),
    ).unwrap();
    dispatch(practiceReceived({...practice, phrases}));
  }

  return (
    <FormScreen
      title={t('notes.phrases.title')}
      headerContent={
        <SegmentedControl<TextFieldName>
          isOnHeader
          options={TEXT_FIELDS.map(field => ({
            value: field,
            label: t(`notes.fields.${field}`),
          }))}
          value={selectedField}
          onChange={setSelectedField}
        />
      }
      form={form}
      savedMessage={t('notes.phrases.saved')}
      onSave={savePhrases}>
      <Text variant="label" color="textSecondary">
        {t('notes.phrases.intro')}
      </Text>
      <PhraseList
        key={selectedField}
        control={form.control}
        field={selectedField}
      />
    </FormScreen>
  );
}

function PhraseList({
  control,
  field,
}: {
  control: Control<PhraseValues>;
  field: TextFieldName;
}) {
  const {t} = useTranslation();
  const {
    fields: phrases,
    append,
    remove,
    swap,
  } = useFieldArray({control, name: field});
  return (
    <Card>
      {phrases.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('notes.phrases.empty')}
        </Text>
      )}
      {phrases.map(({id}, index) => {
        const position = index + 1;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`${field}.${index}.text`}
            hidesLabel
            label={t('notes.phrases.label', {position})}
            placeholder={t('notes.phrases.placeholder')}
            maxLength={MAX_PHRASE_LENGTH}
            trailing={
              <Row gap="none">
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={t('notes.phrases.moveUp', {position})}
                    onPress={() => swap(index, index - 1)}
                  />
                )}
                <IconButton
                  icon="close"
                  label={t('notes.phrases.remove', {position})}
                  onPress={() => remove(index)}
                />
              </Row>
            }
          />
        );
      })}
      {phrases.length < MAX_PHRASE_COUNT ? (
        <Button
          variant="text"
          icon="plus"
          label={t('notes.phrases.add')}
          onPress={() => append({text: ''})}
        />
      ) : (
        <Text variant="label" color="textSecondary" align="center">
          {t('notes.phrases.limit', {count: MAX_PHRASE_COUNT})}
        </Text>
      )}
    </Card>
  );
}
