import {fireEvent, screen} from '@testing-library/react-native';
import {CLIENT_ID} from '../../../test/factories';
import {buildCompletedForm, createPhoneWithForms} from '../../../test/intake';
import {
  launchSignedInApp,
  openDeepLink,
  pressControl,
} from '../../../test/renderApp';
import type {
  CustomQuestionInput,
  CustomQuestionsInput,
} from '../../api/generated';
import {buildIntakeFormUrl} from '../../utils/deepLinks';

const SPORTS: CustomQuestionInput = {
  id: 'q1',
  label: 'Which sports?',
  kind: 'text',
  options: [],
  isRequired: false,
};
const SLEEP: CustomQuestionInput = {
  ...SPORTS,
  id: 'q2',
  label: 'Sleeping well?',
  kind: 'yes_no',
};

/** Returns the server's stored list. */
async function openQuestions(...items: CustomQuestionInput[]) {
  const storedList = {items, nextCursor: null};
  const phone = createPhoneWithForms(buildCompletedForm());
  phone.server.addRoute('GET /intake-questions', () => storedList);
  phone.server.addRoute<CustomQuestionsInput>(
    'PUT /intake-questions',
    ({body}) =>
      Object.assign(storedList, {
        items: body.items.map(item => ({id: 'new', ...item})),
      }),
  );
  await launchSignedInApp(phone);
  await openDeepLink(phone, buildIntakeFormUrl(CLIENT_ID, 'f1'));
  await pressControl('Send a new form');
  await pressControl(/Your own questions/);
  return storedList;
}

async function addChoiceQuestion(firstChoice: string, secondChoice: string) {
  await pressControl('Add a question');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Music?');
  await pressControl('Choice', 'radio');
  fireEvent.changeText(screen.getByLabelText('Choice 1'), firstChoice);
  fireEvent.changeText(screen.getByLabelText('Choice 2'), secondChoice);
  await pressControl('Save');
}

test('a new choice question appears in the list', async () => {
  await openQuestions();

  await addChoiceQuestion('Piano', 'Silence');

  expect(screen.getByText('Piano, Silence')).toBeVisible();
});

test('a repeated choice is refused beside its field', async () => {
  await openQuestions();

  await addChoiceQuestion('Piano', 'piano');

  expect(screen.getByText('Each choice must be different.')).toBeVisible();
});

test('moving a question saves the new order', async () => {
  const storedList = await openQuestions(SPORTS, SLEEP);

  await pressControl('Move up: Sleeping well?');

  expect(storedList.items).toEqual([SLEEP, SPORTS]);
});

test('removing a question keeps the others', async () => {
  const storedList = await openQuestions(SPORTS, SLEEP);
  await pressControl(/^Which sports/);
  await pressControl('Remove question');

  await pressControl('Remove');

  expect(storedList.items).toEqual([SLEEP]);
});
