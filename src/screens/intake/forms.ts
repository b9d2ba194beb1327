import type {ClientRecord, IntakeFormResponse} from '../../api/generated';

export type CompletedForm = IntakeFormResponse & {
  [Field in 'answers' | 'completedAt' | 'reportedAlerts']: NonNullable<
    IntakeFormResponse[Field]
  >;
};

export type OpenForm = IntakeFormResponse & {url: string};

export function isCompleted(form: IntakeFormResponse): form is CompletedForm {
  return form.status === 'completed';
}

/** Most recently completed first. */
export function listCompletedForms(record: ClientRecord): CompletedForm[] {
  return record.intakeForms
    .filter(isCompleted)
    .sort(
      (first, second) =>
        Date.parse(second.completedAt) - Date.parse(first.completedAt),
    );
}

/** The stored record can predate a link's expiry, so its status alone is not enough. */
export function findOpenForm(
  record: ClientRecord,
  now: number,
): OpenForm | undefined {
  return record.intakeForms.find(
    (form): form is OpenForm =>
      form.url !== null && Date.parse(form.expiresAt) > now,
  );
}
