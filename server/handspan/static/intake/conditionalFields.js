// Keeps follow-up questions, the guardian section and the checklist buttons in step with the answers.

import {findQuestion, readAnswer, setError} from './questions.js';

export function updateConditionalFields(form) {
  for (const followUp of form.querySelectorAll('[data-follow-up-for]')) {
    const parentQuestion = findQuestion(followUp.dataset.followUpFor);
    followUp.hidden = readAnswer(parentQuestion) !== 'Yes';
  }
  form.querySelector('[data-for-minors]').hidden = !isMinor(form);
  form.querySelectorAll('[data-checklist]').forEach(updateChecklistButton);
}

export function answerNoToRemaining(checklist) {
  for (const question of listChecklistQuestions(checklist)) {
    if (!readAnswer(question)) {
      question.querySelector('[value=No]').checked = true;
      setError(question, '');
    }
  }
}

function isMinor(form) {
  const dob = readAnswer(findQuestion('dob'));
  const {today, adultAge} = form.dataset;
  const adultYear = Number(dob.slice(0, 4)) + Number(adultAge);
  return dob !== '' && `${adultYear}${dob.slice(4)}` > today;
}

function listChecklistQuestions(checklist) {
  return [...checklist.querySelectorAll('[data-kind=yes_no]')];
}

function updateChecklistButton(checklist) {
  const answers = listChecklistQuestions(checklist).map(readAnswer);
  const isComplete = !answers.includes('');
  const button = checklist.querySelector('[data-answer-no]');
  const shortcutLabel = answers.includes('Yes')
    ? 'No to the rest'
    : 'None of these apply';
  button.firstElementChild.textContent = isComplete
    ? 'All answered'
    : shortcutLabel;
  // The disabled attribute would drop the keyboard focus.
  button.setAttribute('aria-disabled', String(isComplete));
}
