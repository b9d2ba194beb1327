import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useListCustomQuestionsQuery,
  type CustomQuestionInput,
  type CustomQuestionResponse,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {FormTextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {RadioRow, SwitchRow} from '../../components/ListRow';
import {PendingScreen} from '../../components/PendingScreen';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {ChoicesCard} from './ChoicesCard';
import {
  getQuestionValues,
  questionSchema,
  MAX_LABEL_LENGTH,
  QUESTION_KINDS,
} from './questionValues';
import {useSaveQuestions} from './useSaveQuestions';

const KIND_ICONS = {
  text: 'text',
  yes_no: 'check-circle-outline',
  choice: 'format-list-bulleted',
} as const;

export function IntakeQuestionFormScreen({
  route,
}: ScreenProps<'IntakeQuestionForm'>) {
  const {t} = useTranslation();
  const query = useListCustomQuestionsQuery();
  const questionId = route.params?.questionId;
  const title = t(
    `intake.questionForm.${questionId ? 'editTitle' : 'newTitle'}`,
  );
  return query.data ? (
    <QuestionForm
      title={title}
      questions={query.data.items}
      questionId={questionId}
    />
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

function QuestionForm({
  title,
  questions,
  questionId,
}: {
  title: string;
  questions: CustomQuestionResponse[];
  questionId?: string;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {saveQuestions} = useSaveQuestions();
  const question = questions.find(({id}) => id === questionId);
  const {control, handleSubmit, formState} = useForm({
    mode: 'onTouched',
    defaultValues: getQuestionValues(question),
    resolver: zodResolver(questionSchema),
  });
  const kindField = useController({control, name: 'kind'}).field;
  const isRequiredField = useController({control, name: 'isRequired'}).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function saveAndLeave(items: CustomQuestionInput[], message: string) {
    await saveQuestions(items);
    showToast(message);
    allowLeaving();
    closeScreen(navigation);
  }

  const saveQuestion = handleSubmit(({choices, ...fields}) => {
    const options =
      fields.kind === 'choice' ? choices.map(({text}) => text) : [];
    const editedQuestion = {...fields, id: question?.id, options};
    const items = question
      ? questions.map(item => (item === question ? editedQuestion : item))
      : [...questions, editedQuestion];
    return saveAndLeave(items, t('intake.questionForm.saved'));
  });

  async function removeQuestion() {
    const isConfirmed = await confirm({
      title: t('intake.questionForm.removeTitle'),
      message: t('intake.questionForm.removeMessage'),
      confirmLabel: t('intake.questionForm.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndLeave(
        questions.filter(item => item !== question),
        t('intake.questionForm.removed'),
      );
    }
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          fill
          needsConnection
          label={t('common.save')}
          onPress={saveQuestion}
        />
      }>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="label"
          label={t('intake.questionForm.label')}
          placeholder={t('intake.questionForm.labelPlaceholder')}
          maxLength={MAX_LABEL_LENGTH}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
        />
      </Card>
      <SectionTitle>{t('intake.questionForm.kind')}</SectionTitle>
      <ListCard>
        {QUESTION_KINDS.map(kind => (
          <RadioRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`intake.questions.kinds.${kind}`)}
            isSelected={kindField.value === kind}
            onSelect={() => kindField.onChange(kind)}
          />
        ))}
      </ListCard>
      {kindField.value === 'choice' && <ChoicesCard control={control} />}
      <ListCard>
        <SwitchRow
          title={t('intake.questionForm.isRequired')}
          subtitle={t('intake.questionForm.isRequiredHint')}
          value={isRequiredField.value}
          onChange={isRequiredField.onChange}
        />
      </ListCard>
      {question && (
        <Button
          needsConnection
          variant="danger"
          label={t('intake.questionForm.remove')}
          onPress={removeQuestion}
        />
      )}
    </Screen>
  );
}
