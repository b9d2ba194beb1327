import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CustomQuestionResponse} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {useIsOffline} from '../../context/OfflineContext';
import {useSaveQuestions} from './useSaveQuestions';

export function QuestionList({
  questions,
}: {
  questions: CustomQuestionResponse[];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {saveQuestions, isSaving} = useSaveQuestions();
  const isReorderingDisabled = useIsOffline() || isSaving;

  function moveQuestion(fromIndex: number, toIndex: number) {
    const reorderedQuestions = questions.filter(
      (_, index) => index !== fromIndex,
    );
    reorderedQuestions.splice(toIndex, 0, questions[fromIndex]);
    return saveQuestions(reorderedQuestions);
  }

  function describeQuestion({
    kind,
    options,
    isRequired,
  }: CustomQuestionResponse) {
    const answerType =
      options.join(', ') || t(`intake.questions.kinds.${kind}`);
    return isRequired
      ? `${answerType} · ${t('intake.questions.required')}`
      : answerType;
  }

  if (questions.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="comment-question-outline"
          title={t('intake.questions.emptyTitle')}
          subtitle={t('intake.questions.emptyMessage')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        {questions.map((question, index) => (
          <Row key={question.id} gap="none">
            <Stack fill>
              <ListRow
                title={question.label}
                subtitle={describeQuestion(question)}
                trailing={questions.length > 1 ? null : undefined}
                onPress={() =>
                  navigation.navigate('IntakeQuestionForm', {
                    questionId: question.id,
                  })
                }
              />
            </Stack>
            {questions.length > 1 && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('intake.questions.moveUp', {label: question.label})}
                  disabled={isReorderingDisabled || index === 0}
                  onPress={() => moveQuestion(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('intake.questions.moveDown', {
                    label: question.label,
                  })}
                  disabled={
                    isReorderingDisabled || index === questions.length - 1
                  }
                  onPress={() => moveQuestion(index, index + 1)}
                />
              </>
            )}
          </Row>
        ))}
      </ListCard>
      <Footnote>{t('intake.questions.hint')}</Footnote>
    </>
  );
}
