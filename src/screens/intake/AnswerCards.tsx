import {useTranslation} from 'react-i18next';
import type {IntakeAnswer} from '../../api/generated';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {DetailRow} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {formatDateAndTime} from '../../utils/dates';
import {
  formatAnswer,
  groupBySection,
  isConsent,
  NO,
  NOT_ANSWERED,
  type AnswerSection,
} from './answers';
import type {CompletedForm} from './forms';

/** A section with this many Nos lists them in one paragraph, so that each Yes stands out. */
const MIN_GROUPED_NO_COUNT = 3;

interface SectionProps {
  form: CompletedForm;
  section: AnswerSection;
}

export function AnswerCards({form}: {form: CompletedForm}) {
  return groupBySection(form.answers).map(section =>
    section.answers.some(isConsent) ? (
      <ConsentCard key={section.title} form={form} section={section} />
    ) : (
      <SectionCard key={section.title} form={form} section={section} />
    ),
  );
}

function SectionCard({form, section}: SectionProps) {
  const {t} = useTranslation();
  const noAnswers = section.answers.filter(({answer}) => answer === NO);
  const groupedAnswers =
    noAnswers.length >= MIN_GROUPED_NO_COUNT ? noAnswers : [];
  const listedAnswers = section.answers.filter(
    answer => !groupedAnswers.includes(answer),
  );
  const isAllNo = listedAnswers.length === 0;
  return (
    <Card
      title={section.title}
      accessory={
        isAllNo && (
          <StatusChip
            tone="success"
            icon="check"
            label={t('intake.form.noToAll')}
          />
        )
      }>
      {listedAnswers.map(answer => (
        <AnswerRow
          key={answer.key}
          answer={answer}
          hasAlert={form.reportedAlerts.some(
            ({answerKey}) => answerKey === answer.key,
          )}
        />
      ))}
      {groupedAnswers.length > 0 && !isAllNo && <Divider />}
      {groupedAnswers.length > 0 && (
        <Stack accessible gap="none">
          {!isAllNo && (
            <Text variant="label" weight="semibold">
              {t('intake.form.noToOthers')}
            </Text>
          )}
          <Text variant="label" color="textSecondary">
            {groupedAnswers.map(({question}) => question).join(' · ')}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

function AnswerRow({
  answer,
  hasAlert,
}: {
  answer: IntakeAnswer;
  hasAlert: boolean;
}) {
  const plainColor = answer.answer === NOT_ANSWERED ? 'textSecondary' : 'text';
  return (
    <Row accessible>
      <Stack fill gap="none">
        <Text variant="label" color="textSecondary">
          {answer.question}
        </Text>
        <Text
          selectable
          weight={hasAlert ? 'semibold' : undefined}
          color={hasAlert ? 'error' : plainColor}>
          {formatAnswer(answer)}
        </Text>
      </Stack>
      {hasAlert && <Icon name="alert" size={20} color="error" />}
    </Row>
  );
}

function ConsentCard({form, section}: SectionProps) {
  const {t} = useTranslation();
  return (
    <Card title={section.title}>
      {section.answers.map(({key, question, answer, details}) => (
        <Stack key={key} accessible gap="xs">
          <Row>
            <StatusChip tone="success" icon="check" label={answer} />
          </Row>
          <Text variant="label">{question}</Text>
          {!!details && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </Stack>
      ))}
      <Divider />
      <DetailRow
        label={t('intake.form.signed', {
          date: formatDateAndTime(form.completedAt),
        })}
        value={form.consentName}
      />
    </Card>
  );
}
