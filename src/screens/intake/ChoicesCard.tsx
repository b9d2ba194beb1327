import {useFieldArray, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {
  MAX_LABEL_LENGTH,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type QuestionValues,
} from './questionValues';

export function ChoicesCard({control}: {control: Control<QuestionValues>}) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'choices'});
  return (
    <Card title={t('intake.questionForm.options')}>
      {fields.map(({id}, index) => (
        <FormTextField
          key={id}
          hidesLabel
          control={control}
          name={`choices.${index}.text`}
          label={t('intake.questionForm.option', {number: index + 1})}
          placeholder={t('intake.questionForm.option', {number: index + 1})}
          maxLength={MAX_LABEL_LENGTH}
          trailing={
            fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                label={t('intake.questionForm.removeOption', {
                  number: index + 1,
                })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={t('intake.questionForm.addOption')}
          onPress={() => append({text: ''})}
        />
      )}
    </Card>
  );
}
