import {screen} from '@testing-library/react-native';
import {openDefaultClient} from '../../../test/clients';
import {
  buildCompletedForm,
  buildOpenForm,
  createPhoneWithForms,
} from '../../../test/intake';
import {pressControl} from '../../../test/renderApp';

test.each([
  ['an open link', buildOpenForm(), 'Waiting for Tom'],
  [
    'a stored link that has since expired',
    buildOpenForm({expiresAt: '2027-01-12T09:00:00Z'}),
    /expired before it was filled in/,
  ],
  ['an unreviewed form', buildCompletedForm(), 'To review'],
  [
    'a form over 12 months old',
    buildCompletedForm({completedAt: '2026-01-10T09:00:00Z'}),
    'Time for a new form',
  ],
])('the tab describes %s', async (_description, form, expectedText) => {
  await openDefaultClient(createPhoneWithForms(form));

  await pressControl('Intake', 'tab');

  expect(screen.getByText(expectedText)).toBeVisible();
});
