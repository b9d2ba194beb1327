import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useListCustomQuestionsQuery,
  type CustomQuestionResponse,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard, SectionTitle} from '../../components/Card';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonCards} from '../../components/Skeleton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../context/OfflineContext';
import type {ScreenProps} from '../../navigation/routes';
import {useSaveQuestions} from './useSaveQuestions';

const MAX_QUESTION_COUNT = 20;
const STANDARD_STEPS = [
  {key: 'about', icon: 'account-outline'},
  {key: 'health', icon: 'heart-pulse'},
  {key: 'treatment', icon: 'hand-back-right-outline'},
  {key: 'consent', icon: 'draw-pen'},
] as const;

export function IntakeQuestionsScreen({
  navigation,
}: ScreenProps<'IntakeQuestions'>) {
  const {t} = useTranslation();
  const query = useListCustomQuestionsQuery();
  const isFull = query.data?.items.length === MAX_QUESTION_COUNT;
  return (
    <Screen
      header={
        <Header
          title={t('intake.questions.title')}
          subtitle={t('intake.questions.subtitle')}
        />
      }
      onRefresh={query.refetch}
      footer={
        <Button
          fill
          needsConnection
          icon="plus"
          label={t('intake.questions.add')}
          disabled={!query.data || isFull}
          onPress={() => navigation.navigate('IntakeQuestionForm')}
        />
      }>
      <SectionTitle>{t('intake.questions.ownQuestions')}</SectionTitle>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {({items}) => <QuestionList questions={items} />}
      </QueryState>
      {isFull && (
        <Banner
          tone="neutral"
          message={t('intake.questions.limitReached', {
            count: MAX_QUESTION_COUNT,
          })}
        />
      )}
      <SectionTitle>{t('intake.questions.standardForm')}</SectionTitle>
      <ListCard>
        {STANDARD_STEPS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`intake.questions.steps.${key}.title`)}
            subtitle={t(`intake.questions.steps.${key}.summary`)}
          />
        ))}
      </ListCard>
      <Banner
        tone="primary"
        icon="email-fast-outline"
        message={t('intake.questions.automatic')}
      />
    </Screen>
  );
}

function QuestionList({questions}: {questions: CustomQuestionResponse[]}) {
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
      <Text variant="label" color="textSecondary">
        {t('intake.questions.hint')}
      </Text>
    </>
  );
}
