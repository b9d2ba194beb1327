// Reads and checks the questions that the page marks with data-question.

const TEXT_INPUTS = 'input:not([type=radio]), textarea';
const MIN_PHONE_DIGIT_COUNT = 9;
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Returns the questions in `container`, without those that earlier answers have hidden. */
export function listQuestions(container) {
  return [...container.querySelectorAll('[data-question]')].filter(
    question => !question.closest('[hidden]:not([data-step])'),
  );
}

export function findQuestion(key) {
  return document.querySelector(`[data-question="${key}"]`);
}

/** Returns the answer as the server expects it, or '' if there is none. */
export function readAnswer(question) {
  switch (question.dataset.kind) {
    case 'yes_no':
    case 'choice':
    case 'agreement':
      return question.querySelector(':checked')?.value ?? '';
    case 'birth_date':
      return readBirthDate(question);
    default:
      return question.querySelector(TEXT_INPUTS).value.trim();
  }
}

function readBirthDate(question) {
  const inputs = [...question.querySelectorAll('input')];
  const [day, month, year] = inputs.map(input => input.value.trim());
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date rolls 31 February over into March, so a real date is one that round-trips.
  const isRealDate = new Date(isoDate).toJSON()?.startsWith(isoDate);
  const {today} = question.closest('form').dataset;
  const isInRange = isoDate >= EARLIEST_BIRTH_DATE && isoDate <= today;
  return isRealDate && isInRange ? isoDate : '';
}

/** Catches slips without a connection. The server makes the full check on submission. */
export function getErrorMessage(question) {
  const {kind, requiredMessage = ''} = question.dataset;
  const answer = readAnswer(question);
  if (kind === 'due_date' && !question.querySelector('input').validity.valid) {
    return 'Enter a due date in the next 10 months.';
  }
  if (!answer) {
    return requiredMessage;
  }
  const digitCount = answer.replace(/\D/g, '').length;
  if (kind === 'phone' && digitCount < MIN_PHONE_DIGIT_COUNT) {
    return 'Enter a phone number like 07700 900123.';
  }
  return '';
}

/** Shows `message` beside the question, or clears its error if `message` is ''. */
export function setError(question, message) {
  const errorElement = question.querySelector('.field-error');
  errorElement.textContent = message;
  errorElement.hidden = !message;
  const controls = question.matches('[role=radiogroup]')
    ? [question]
    : question.querySelectorAll(TEXT_INPUTS);
  for (const control of controls) {
    control.setAttribute('aria-invalid', String(Boolean(message)));
  }
}

export function hasError(question) {
  return !question.querySelector('.field-error').hidden;
}

export function focusQuestion(question) {
  question.querySelector('input, textarea').focus({preventScroll: true});
  question.scrollIntoView({block: 'center'});
}
