const DEFAULT_COUNTRY_PREFIX = '+7';
const NATIONAL_DIGIT_COUNT = 10;
const MAX_E164_DIGIT_COUNT = 15;
const MIN_E164_DIGIT_COUNT = 8;

/** Converts typed or pasted text, possibly incomplete, to the start of an E.164 number. */
export function parsePhoneInput(text: string): string {
  const digits = text.replace(/\D/g, '');
  const hasPlus = text.includes('+');
  if (!digits) {
    return hasPlus ? '+' : '';
  }
  if (hasPlus && !digits.startsWith('7')) {
    return `+${digits.slice(0, MAX_E164_DIGIT_COUNT)}`;
  }
  let nationalDigits = digits.replace(/^[78]/, '');
  if (nationalDigits.length > NATIONAL_DIGIT_COUNT) {
    // A whole number was entered after the "+7" that the field already showed.
    nationalDigits = nationalDigits.replace(/^[78]/, '');
  }
  return DEFAULT_COUNTRY_PREFIX + nationalDigits.slice(0, NATIONAL_DIGIT_COUNT);
}

export function isPhoneComplete(phone: string): boolean {
  return phone.startsWith(DEFAULT_COUNTRY_PREFIX)
    ? phone.length === DEFAULT_COUNTRY_PREFIX.length + NATIONAL_DIGIT_COUNT
    : phone.length > MIN_E164_DIGIT_COUNT;
}

/** Formats as `+7 (912) 555-01-48`, with no trailing separator, so that Backspace always deletes a digit. */
export function formatPhone(phone: string): string {
  const match = /^\+7(\d{0,3})(\d{0,3})(\d{0,2})(\d{0,2})$/.exec(phone);
  if (!match) {
    return phone;
  }
  const separators = [' (', ') ', '-', '-'];
  const groups = match.slice(1).map((group, index) => group && separators[index] + group);
  return DEFAULT_COUNTRY_PREFIX + groups.join('');
}
