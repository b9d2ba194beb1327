import type {IntakeAnswer} from '../../api/generated';
import type {CompletedForm} from './forms';

/** Stored answers are the words that the client chose, so these are data and not translations. */
export const NO = 'No';
export const NOT_ANSWERED = 'Not answered';

export interface AnswerSection {
  title: string;
  answers: IntakeAnswer[];
}

export interface AnswerChange {
  current: IntakeAnswer;
  /** Undefined if the previous form did not ask the question. */
  previous?: IntakeAnswer;
}

export function isConsent({key}: IntakeAnswer): boolean {
  return key.startsWith('consent_');
}

export function formatAnswer({answer, details}: IntakeAnswer): string {
  return details ? `${answer}: ${details}` : answer;
}

export function groupBySection(answers: IntakeAnswer[]): AnswerSection[] {
  const titles = new Set(answers.map(({section}) => section));
  return [...titles].map(title => ({
    title,
    answers: answers.filter(({section}) => section === title),
  }));
}

/** The answers that differ, starting with those that raised an alert on either form. */
export function listChanges(
  form: CompletedForm,
  previousForm: CompletedForm,
): AnswerChange[] {
  const previousByKey = new Map(
    previousForm.answers.map(answer => [answer.key, answer]),
  );
  const alertKeys = new Set(
    [...form.reportedAlerts, ...previousForm.reportedAlerts].map(
      ({answerKey}) => answerKey,
    ),
  );
  const changes = form.answers
    .filter(answer => !isConsent(answer))
    .map(current => ({current, previous: previousByKey.get(current.key)}))
    .filter(hasChanged);
  return [
    ...changes.filter(({current}) => alertKeys.has(current.key)),
    ...changes.filter(({current}) => !alertKeys.has(current.key)),
  ];
}

function hasChanged({current, previous}: AnswerChange): boolean {
  return previous
    ? formatAnswer(current).toLowerCase() !==
        formatAnswer(previous).toLowerCase()
    : ![NO, NOT_ANSWERED].includes(current.answer);
}
