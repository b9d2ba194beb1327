// Steps through the form and submits it. Answers live only in the page, so that nothing about a
// client's health is left in the storage of a shared device.

import {
  answerNoToRemaining,
  updateConditionalFields,
} from './conditionalFields.js';
import {
  findQuestion,
  focusQuestion,
  getErrorMessage,
  hasError,
  listQuestions,
  readAnswer,
  setError,
} from './questions.js';
import {renderReview} from './review.js';

const SUBMIT_TIMEOUT_MS = 15000;
const CONNECTION_ERROR_MESSAGE =
  'We couldn’t send your form. Your answers are still here: check your connection and try again.';

const form = document.querySelector('form');
const steps = [...form.querySelectorAll('[data-step]')];
const lastStepIndex = steps.length - 1;
const stepCaption = document.getElementById('step-caption');
const formError = document.getElementById('form-error');
const backButton = document.getElementById('back-button');
const nextButton = document.getElementById('next-button');

let currentStepIndex = 0;
let isEditingFromReview = false;
let isSubmitting = false;
let hasUnsentAnswers = false;

function showStep(stepIndex) {
  currentStepIndex = stepIndex;
  steps.forEach((step, index) => {
    step.hidden = index !== stepIndex;
  });
  document.querySelectorAll('.progress span').forEach((segment, index) => {
    segment.classList.toggle('reached', index <= stepIndex);
  });
  for (const list of steps[stepIndex].querySelectorAll('[data-review-step]')) {
    renderReview(list, steps[list.dataset.reviewStep]);
  }
  const title = steps[stepIndex].dataset.step;
  stepCaption.textContent = `Step ${stepIndex + 1} of ${steps.length} · ${title}`;
  formError.textContent = '';
  updateButtons();
  stepCaption.focus({preventScroll: true});
  window.scrollTo(0, 0);
}

function updateButtons() {
  backButton.hidden = currentStepIndex === 0 || isEditingFromReview;
  if (isSubmitting) {
    nextButton.textContent = 'Sending…';
  } else if (currentStepIndex === lastStepIndex) {
    nextButton.textContent = 'Send form';
  } else {
    nextButton.textContent = isEditingFromReview
      ? 'Back to review'
      : 'Continue';
  }
}

function pushStep(stepIndex, {isEdit = false} = {}) {
  isEditingFromReview = isEdit;
  history.pushState({stepIndex, isEdit}, '');
  showStep(stepIndex);
}

/** The browser's Forward button, or history from before a reload, must not skip a step. */
function restoreStep({stepIndex, isEdit}) {
  const incompleteStepIndex = steps
    .slice(0, stepIndex)
    .findIndex(step => listQuestions(step).some(getErrorMessage));
  isEditingFromReview = isEdit && incompleteStepIndex === -1;
  if (incompleteStepIndex === -1) {
    showStep(stepIndex);
  } else {
    history.replaceState({stepIndex: incompleteStepIndex, isEdit: false}, '');
    showStep(incompleteStepIndex);
  }
}

function validateCurrentStep() {
  const questions = listQuestions(steps[currentStepIndex]);
  questions.forEach(question => setError(question, getErrorMessage(question)));
  const [firstInvalidQuestion] = showErrorCount();
  if (firstInvalidQuestion) {
    focusQuestion(firstInvalidQuestion);
  }
  return !firstInvalidQuestion;
}

/** Announces how many questions on this step show an error, and returns them. */
function showErrorCount() {
  const invalidQuestions = listQuestions(steps[currentStepIndex]).filter(
    hasError,
  );
  const count = invalidQuestions.length;
  const subject = count === 1 ? '1 question needs' : `${count} questions need`;
  formError.textContent = count === 0 ? '' : `${subject} your attention.`;
  return invalidQuestions;
}

function showServerErrors(messagesByKey) {
  for (const [key, message] of Object.entries(messagesByKey)) {
    setError(findQuestion(key), message);
  }
  const stepIndex = steps.findIndex(step => listQuestions(step).some(hasError));
  if (stepIndex !== currentStepIndex) {
    pushStep(stepIndex, {isEdit: stepIndex !== lastStepIndex});
  }
  focusQuestion(showErrorCount()[0]);
}

function leavePage(url) {
  hasUnsentAnswers = false;
  // Otherwise the Back button could restore this page, with its answers, from the browser's cache.
  window.addEventListener('pageshow', () => location.reload());
  location.replace(url);
}

async function submitAnswers() {
  const answers = Object.fromEntries(
    listQuestions(form).map(question => [
      question.dataset.question,
      readAnswer(question),
    ]),
  );
  const response = await fetch(form.action, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Accept: 'application/json'},
    body: JSON.stringify({signedWording: form.dataset.signedWording, answers}),
    signal: AbortSignal.timeout(SUBMIT_TIMEOUT_MS),
  });
  if (response.ok) {
    leavePage(form.dataset.thanksUrl);
    return;
  }
  const error = await response.json();
  if (response.status === 409) {
    // The link's own page says whether the form was completed or has expired.
    leavePage(form.action);
  } else if (error.fields) {
    showServerErrors(error.fields);
  } else {
    formError.textContent = error.message;
  }
}

async function sendForm() {
  isSubmitting = true;
  updateButtons();
  try {
    await submitAnswers();
  } catch {
    formError.textContent = CONNECTION_ERROR_MESSAGE;
  }
  isSubmitting = false;
  updateButtons();
}

function handleAnswerChange() {
  hasUnsentAnswers = true;
  updateConditionalFields(form);
  if (formError.textContent) {
    showErrorCount();
  }
}

form.addEventListener('submit', event => {
  event.preventDefault();
  if (isSubmitting || !validateCurrentStep()) {
    return;
  }
  if (currentStepIndex === lastStepIndex) {
    sendForm();
  } else if (isEditingFromReview) {
    history.back();
  } else {
    pushStep(currentStepIndex + 1);
  }
});

form.addEventListener('input', ({target}) => {
  const question = target.closest('[data-question]');
  if (!getErrorMessage(question)) {
    setError(question, '');
  }
  handleAnswerChange();
});

// A phone keyboard's Next key sends Enter, which would otherwise submit the step.
form.addEventListener('keydown', event => {
  if (event.key !== 'Enter' || !event.target.matches('input.input')) {
    return;
  }
  event.preventDefault();
  const controls = listQuestions(steps[currentStepIndex]).flatMap(question => [
    ...question.querySelectorAll('input, textarea'),
  ]);
  (controls[controls.indexOf(event.target) + 1] ?? nextButton).focus();
});

for (const checklist of form.querySelectorAll('[data-checklist]')) {
  checklist.querySelector('[data-answer-no]').addEventListener('click', () => {
    answerNoToRemaining(checklist);
    handleAnswerChange();
  });
}

for (const button of form.querySelectorAll('[data-edit-step]')) {
  button.addEventListener('click', () =>
    pushStep(Number(button.dataset.editStep), {isEdit: true}),
  );
}

backButton.addEventListener('click', () => history.back());
window.addEventListener('popstate', event => restoreStep(event.state));
window.addEventListener('beforeunload', event => {
  if (hasUnsentAnswers) {
    event.preventDefault();
  }
});

history.scrollRestoration = 'manual';
history.replaceState({stepIndex: 0, isEdit: false}, '');
