import { formatPhone, parsePhoneInput } from '../../src/domain/phone';

const SPELLINGS = ['8(912)345-67-89', '+7 912 345 67 89', '9123456789', '79123456789'];

test.each(SPELLINGS)('parses pasted %s', text => {
  expect(parsePhoneInput(text)).toBe('+79123456789');
});

test.each(SPELLINGS)('formats %s typed one character at a time', text => {
  const fieldText = [...text].reduce((current, character) => formatPhone(parsePhoneInput(current + character)), '');

  expect(fieldText).toBe('+7 (912) 345-67-89');
});

test('parses a whole number pasted after +7', () => {
  expect(parsePhoneInput('+78 912 345 67 89')).toBe('+79123456789');
});

test('keeps another country code', () => {
  expect(parsePhoneInput('+375 29 123-45-67')).toBe('+375291234567');
});
