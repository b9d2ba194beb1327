import {useState} from 'react';
import {useFieldArray, useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useReplacePhrasesMutation} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {practiceReceived} from '../../store/slices/practice';
import {mapTextFields, TEXT_FIELDS, type TextFieldName} from './noteContent';

const MAX_PHRASE_COUNT = 50;
const MAX_PHRASE_LENGTH = 200;

type PhraseValues = Record<TextFieldName, {text: string}[]>;

export function PhrasesScreen({navigation}: ScreenProps<'Phrases'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const practice = usePractice();
  const [replacePhrases] = useReplacePhrasesMutation();
  const [selectedField, setSelectedField] =
    useState<TextFieldName>('subjective');
  const {control, formState, getValues} = useForm<PhraseValues>({
    defaultValues: mapTextFields(field =>
      practice.phrases[field].map(text => ({text})),
    ),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function savePhrases() {
    const phrases = await replacePhrases(
      mapTextFields(field =>
        getValues(field)
          .map(({text}) => text.trim())
          .filter(Boolean),
      ),
    ).unwrap();
    dispatch(practiceReceived({...practice, phrases}));
    showToast(t('notes.phrases.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header title={t('notes.phrases.title')}>
          <SegmentedControl<TextFieldName>
            isOnHeader
            options={TEXT_FIELDS.map(field => ({
              value: field,
              label: t(`notes.fields.${field}`),
            }))}
            value={selectedField}
            onChange={setSelectedField}
          />
        </Header>
      }
      footer={
        <Button
          fill
          needsConnection
          label={t('common.save')}
          onPress={savePhrases}
        />
      }>
      <Text variant="label" color="textSecondary">
        {t('notes.phrases.intro')}
      </Text>
      <PhraseList key={selectedField} control={control} field={selectedField} />
    </Screen>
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
