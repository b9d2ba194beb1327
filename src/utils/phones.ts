import {parsePhoneNumberFromString} from 'libphonenumber-js';

/** Formats an E.164 number as it is dialled in the UK. */
export function formatPhone(e164Phone: string): string {
  const number = parsePhoneNumberFromString(e164Phone);
  if (!number) {
    return e164Phone;
  }
  return number.countryCallingCode === '44'
    ? number.formatNational()
    : number.formatInternational();
}
