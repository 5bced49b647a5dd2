import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of `text`. A number without a country code is Japanese. */
export function normalizePhone(text: string): string | null {
  const candidate = text.normalize('NFKC').trim();
  const phone = parsePhoneNumberFromString(candidate, { defaultCountry: 'JP', extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number: the national form for Japan, the international form otherwise. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  if (!phone) return e164Number;
  return phone.country === 'JP' ? phone.formatNational() : phone.formatInternational();
}
