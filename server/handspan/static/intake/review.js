// Summarises a step's answers for the client to check before they consent.

import {listQuestions, readAnswer} from './questions.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

export function renderReview(list, step) {
  const answeredQuestions = listQuestions(step).filter(
    question =>
      readAnswer(question) && !question.closest('[data-follow-up-for]'),
  );
  const listedQuestions = answeredQuestions.filter(
    question => !isChecklistNo(question),
  );
  const rows = listedQuestions.map(question =>
    createRow(question.dataset.label, describeAnswer(question)),
  );
  if (listedQuestions.length < answeredQuestions.length) {
    const hasYes = step.querySelector('[data-checklist] [value=Yes]:checked');
    const label = `All ${hasYes ? 'other ' : ''}conditions and allergies`;
    rows.push(createRow(label, 'No'));
  }
  list.replaceChildren(...rows);
}

function isChecklistNo(question) {
  return question.closest('[data-checklist]') && readAnswer(question) === 'No';
}

function describeAnswer(question) {
  const {kind, question: key} = question.dataset;
  const answer = readAnswer(question);
  if (kind === 'birth_date' || kind === 'due_date') {
    const prefix = kind === 'due_date' ? 'due ' : '';
    return answer && prefix + dateFormat.format(new Date(answer));
  }
  const followUp = document.querySelector(
    `[data-follow-up-for="${key}"]:not([hidden]) [data-question]`,
  );
  const details = followUp && describeAnswer(followUp);
  return details ? `${answer}: ${details}` : answer;
}

function createRow(label, text) {
  const row = document.createElement('div');
  row.appendChild(document.createElement('dt')).textContent = label;
  row.appendChild(document.createElement('dd')).textContent = text;
  return row;
}
