import { validateOrder } from '../../src/domain/orders';

const TODAY = '2027-01-09';
const FIELDS = { type: 'plumber', addressId: 'address-1', preferredDate: TODAY, comment: 'я'.repeat(500) };

test('accepts today and a comment of 500 characters', () => {
  expect(validateOrder(FIELDS, TODAY)).toEqual({});
});

test.each([
  ['preferredDate', 'dateRequired', ''],
  ['preferredDate', 'dateInPast', '2027-01-08'],
  ['comment', 'commentTooLong', 'я'.repeat(501)],
  ['type', 'choiceRequired', ''],
])('reports %s as %s', (field, expectedError, value) => {
  expect(validateOrder({ ...FIELDS, [field]: value }, TODAY)).toEqual({ [field]: expectedError });
});
