import {screen} from '@testing-library/react-native';
import {CLIENT_ID, NOW} from '../../../test/factories';
import type {FakePhone} from '../../../test/fakePhone';
import {
  buildAlertFromReport,
  buildAnswer,
  buildCompletedForm,
  createPhoneWithForms,
  NUT_ALLERGY,
} from '../../../test/intake';
import {
  launchSignedInApp,
  openDeepLink,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import {buildIntakeFormUrl} from '../../utils/deepLinks';

const EARLIER_FORM = buildCompletedForm({
  id: 'f2',
  completedAt: '2026-07-01T12:00:00Z',
  answers: [buildAnswer('nut_allergy', 'Yes', 'Hives')],
  reportedAlerts: [NUT_ALLERGY],
});

function openForm(phone: FakePhone, formId = 'f1') {
  return openDeepLink(phone, buildIntakeFormUrl(CLIENT_ID, formId));
}

test('a withdrawn Yes shows the earlier answer and that its alert is still open', async () => {
  const form = buildCompletedForm({
    answers: [buildAnswer('nut_allergy', 'No')],
  });
  const phone = createPhoneWithForms(form, EARLIER_FORM);
  phone.server.data.alerts.push(buildAlertFromReport(NUT_ALLERGY));
  await launchSignedInApp(phone);

  await openForm(phone);

  expect(screen.getByText('Was: Yes: Hives')).toBeVisible();
  expect(
    screen.getByText('The alert stays open until you resolve it'),
  ).toBeVisible();
  expect(screen.getByText('Allergy: nut oils')).toBeVisible();
});

test('an alert that was resolved since says so', async () => {
  const phone = createPhoneWithForms(EARLIER_FORM);
  phone.server.data.alerts.push(buildAlertFromReport(NUT_ALLERGY, NOW));
  await launchSignedInApp(phone);

  await openForm(phone, EARLIER_FORM.id);

  expect(screen.getByText('Resolved')).toBeVisible();
});

test('an earlier form leads to the newest', async () => {
  const phone = createPhoneWithForms(buildCompletedForm(), EARLIER_FORM);
  await launchSignedInApp(phone);
  await openForm(phone, EARLIER_FORM.id);

  await pressControl(/There’s a newer form/);

  expect(screen.getByText('Tom Whitfield · 9 Jan 2027')).toBeVisible();
});

test('marking a form as reviewed shows the date', async () => {
  const form = buildCompletedForm();
  const phone = createPhoneWithForms(form);
  phone.server.addRoute('POST /intake-forms/f1/review', () =>
    Object.assign(form, {reviewedAt: NOW}),
  );
  await launchSignedInApp(phone);
  await openForm(phone);

  await pressControl('Mark as reviewed');

  expect(screen.getByText('Reviewed 12 Jan 2027')).toBeVisible();
});

test('a form that was never opened is readable offline', async () => {
  const phone = createPhoneWithForms(EARLIER_FORM);
  await launchSignedInApp(phone);
  await setServerReachable(phone, false);

  await openForm(phone, EARLIER_FORM.id);

  expect(screen.getByText('Yes: Hives')).toBeVisible();
  expect(screen.getByRole('button', {name: /Mark as reviewed/})).toBeDisabled();
});
