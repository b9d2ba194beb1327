import {useTranslation} from 'react-i18next';
import {useListCustomQuestionsQuery} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard, SectionTitle} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonCards} from '../../components/Skeleton';
import type {ScreenProps} from '../../navigation/routes';
import {QuestionList} from './QuestionList';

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
