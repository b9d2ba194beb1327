import type {IntakeAnswer} from '../../api/generated';
import {
  buildAnswer,
  buildCompletedForm,
  NUT_ALLERGY,
} from '../../../test/intake';
import {listChanges} from './answers';
import type {CompletedForm} from './forms';

function listChangedKeys(
  previousAnswers: IntakeAnswer[],
  answers: IntakeAnswer[],
) {
  const form = buildCompletedForm({answers, reportedAlerts: [NUT_ALLERGY]});
  const previousForm = buildCompletedForm({answers: previousAnswers});
  return listChanges(form as CompletedForm, previousForm as CompletedForm).map(
    ({current}) => current.key,
  );
}

test.each([
  ['a different answer', buildAnswer('lump', 'No'), buildAnswer('lump', 'Yes')],
  [
    'different details',
    buildAnswer('lump', 'Yes', 'Calf'),
    buildAnswer('lump', 'Yes', 'Neck'),
  ],
  [
    'a Yes to a new question',
    buildAnswer('gp', 'Widcombe'),
    buildAnswer('lump', 'Yes'),
  ],
])('%s is a change', (_description, previousAnswer, answer) => {
  expect(listChangedKeys([previousAnswer], [answer])).toEqual(['lump']);
});

test.each([
  [
    'different letter case',
    buildAnswer('gp', 'widcombe'),
    buildAnswer('gp', 'Widcombe'),
  ],
  [
    'a No to a new question',
    buildAnswer('gp', 'Widcombe'),
    buildAnswer('lump', 'No'),
  ],
  [
    'a reworded privacy notice',
    buildAnswer('consent_to_health_data', 'Agreed', 'Old'),
    buildAnswer('consent_to_health_data', 'Agreed', 'New'),
  ],
])('%s is not a change', (_description, previousAnswer, answer) => {
  expect(listChangedKeys([previousAnswer], [answer])).toEqual([]);
});

test('changes that raised an alert come first', () => {
  const answers = [
    buildAnswer('gp', 'Widcombe'),
    buildAnswer('nut_allergy', 'Yes'),
  ];

  expect(listChangedKeys([], answers)).toEqual(['nut_allergy', 'gp']);
});
