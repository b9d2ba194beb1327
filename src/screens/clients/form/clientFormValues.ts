/** Converts between a client and the text in the form's fields. The server checks it again. */
import {t} from 'i18next';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import type {ClientResponse} from '../../../api/generated';
import {formatPhone} from '../../../utils/phones';

export const MAX_NAME_LENGTH = 200;
export const MAX_SHORT_TEXT_LENGTH = 1_000;
const MAX_LONG_TEXT_LENGTH = 20_000;
const UK_NATIONAL_NUMBER = /^([1-9]\d{9}|1\d{8})$/;
const DAY_MONTH_YEAR = /^(\d{1,2})[/. -](\d{1,2})[/. -]((?:19|2\d)\d{2})$/;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Returns the E.164 form of `text`, or null if it is no phone number. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'GB');
  const isAcceptable =
    phone?.countryCallingCode === '44'
      ? UK_NATIONAL_NUMBER.test(phone.nationalNumber)
      : phone?.isPossible();
  return phone && isAcceptable ? phone.number : null;
}

/** Returns the local date for DD/MM/YYYY, or null if there is no such date. */
function parseDateOfBirth(text: string): string | null {
  const [, day, month, year] = DAY_MONTH_YEAR.exec(text) ?? [];
  const localDate =
    year && `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(localDate).data ?? null;
}

/** Adds the slashes of DD/MM/YYYY, which a number pad lacks. */
export function insertDateSlashes(text: string): string {
  return text
    .replace(/^(\d{2})(?=\d+$)/, '$1/')
    .replace(/^(\d{1,2}\/\d{2})(?=\d+$)/, '$1/');
}

export function createLimitedText(maxLength: number) {
  const limit = maxLength.toLocaleString('en-GB');
  return z
    .string()
    .trim()
    .max(maxLength, t('clients.form.errors.tooLong', {limit}));
}

export function createOptionalText(maxLength: number) {
  return createLimitedText(maxLength).transform(text => text || null);
}

function createParsedText(
  parseText: (text: string) => string | null,
  message: string,
) {
  return z
    .string()
    .trim()
    .refine(text => !text || parseText(text) !== null, message)
    .transform(parseText);
}

export function createClientFormSchema(todayDate: string) {
  const shortText = createOptionalText(MAX_SHORT_TEXT_LENGTH);
  return z.object({
    name: createLimitedText(MAX_NAME_LENGTH).min(
      1,
      t('clients.form.errors.nameRequired'),
    ),
    phone: createParsedText(parsePhone, t('clients.form.errors.phone')),
    email: createParsedText(
      text => (EMAIL_ADDRESS.test(text) ? text : null),
      t('clients.form.errors.email'),
    ),
    dob: createParsedText(
      parseDateOfBirth,
      t('clients.form.errors.dob'),
    ).refine(
      dob => !dob || dob <= todayDate,
      t('clients.form.errors.futureDob'),
    ),
    address: shortText,
    accessNotes: shortText,
    emergencyContact: shortText,
    gp: shortText,
    preferences: shortText,
    notes: createOptionalText(MAX_LONG_TEXT_LENGTH),
  });
}

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;
export type ClientFormValues = z.input<ClientFormSchema>;
export type ClientFormOutput = z.output<ClientFormSchema>;

export function buildClientFormValues(
  client?: ClientResponse,
): ClientFormValues {
  return {
    name: client?.name ?? '',
    phone: client?.phone ? formatPhone(client.phone) : '',
    email: client?.email ?? '',
    dob: client?.dob?.split('-').reverse().join('/') ?? '',
    address: client?.address ?? '',
    accessNotes: client?.accessNotes ?? '',
    emergencyContact: client?.emergencyContact ?? '',
    gp: client?.gp ?? '',
    preferences: client?.preferences ?? '',
    notes: client?.notes ?? '',
  };
}
