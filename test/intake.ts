import type {
  AlertResponse,
  IntakeAnswer,
  IntakeFormResponse,
  NewIntakeForm,
  ReportedAlert,
} from '../src/api/generated';
import {buildClient, CLIENT_ID, NOW} from './factories';
import {createFakePhone, type FakePhone} from './fakePhone';

export const NUT_ALLERGY: ReportedAlert = {
  alertId: 'alert-1',
  answerKey: 'nut_allergy',
  level: 'allergy',
  title: 'Allergy: nut oils',
  details: null,
  dueDate: null,
};

export function buildAlertFromReport(
  {alertId, level, title, details, dueDate}: ReportedAlert,
  resolvedAt: string | null = null,
): AlertResponse {
  return {
    id: alertId,
    clientId: CLIENT_ID,
    intakeFormId: null,
    createdAt: NOW,
    level,
    title,
    details,
    dueDate,
    resolvedAt,
  };
}

export function buildAnswer(
  key: string,
  answer: string,
  details: string | null = null,
): IntakeAnswer {
  return {
    key,
    section: 'Your health',
    question: `Question ${key}`,
    answer,
    details,
  };
}

export function buildOpenForm(
  fields: Partial<IntakeFormResponse> = {},
): IntakeFormResponse {
  return {
    id: 'f0',
    clientId: CLIENT_ID,
    appointmentId: null,
    status: 'sent',
    url: 'https://handspan.test/intake/open',
    isAutomatic: false,
    isEmailed: true,
    answers: null,
    reportedAlerts: null,
    consentName: null,
    sentAt: '2027-01-09T09:00:00Z',
    expiresAt: '2027-01-23T09:00:00Z',
    completedAt: null,
    reviewedAt: null,
    ...fields,
  };
}

export function buildCompletedForm(
  fields: Partial<IntakeFormResponse> = {},
): IntakeFormResponse {
  return buildOpenForm({
    id: 'f1',
    status: 'completed',
    url: null,
    answers: [],
    reportedAlerts: [],
    consentName: 'Tom Whitfield',
    completedAt: '2027-01-09T12:00:00Z',
    ...fields,
  });
}

export function createPhoneWithForms(
  ...forms: IntakeFormResponse[]
): FakePhone {
  const phone = createFakePhone();
  const {server} = phone;
  server.clients.push(buildClient({email: 'tom@example.com'}));
  server.data.intakeForms.push(...forms);
  server.addRoute<NewIntakeForm>('POST /intake-forms', ({body}) => {
    const form = buildOpenForm({
      id: 'f9',
      url: 'https://handspan.test/intake/new',
      isEmailed: !!body.sendEmail,
    });
    server.data.intakeForms.unshift(form);
    return form;
  });
  return phone;
}
