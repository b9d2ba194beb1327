import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../../../test/fakePhone';
import {openScreen} from '../../../test/notes';
import {
  fillField,
  launchSignedInApp,
  pressControl,
} from '../../../test/renderApp';

async function launchAtPhrases() {
  const phone = createFakePhone();
  phone.server.addRoute('PUT /phrases', ({body}) =>
    Object.assign(phone.server.practice.phrases, body),
  );
  await launchSignedInApp(phone);
  await openScreen('Phrases');
  return phone;
}

test('edits to several fields are saved together, in their order', async () => {
  const phone = await launchAtPhrases();
  await pressControl('Add phrase');
  fillField('Phrase 2', 'Headache');
  await pressControl('Move phrase 2 up');
  await pressControl('Plan', 'tab');
  await pressControl('Remove phrase 1');
  await pressControl('Add phrase');

  await pressControl('Save');

  expect(phone.server.practice.phrases).toMatchObject({
    subjective: ['Headache', 'No change'],
    objective: ['Tight'],
    plan: [],
  });
});

test('leaving with unsaved edits asks first', async () => {
  await launchAtPhrases();
  fillField('Phrase 1', 'Headache');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
