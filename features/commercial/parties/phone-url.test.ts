import { buildPhoneUrl } from './phone-url';

test.each([
  ['01 23 45 67 89', 'tel:0123456789'],
  ['(555) 010-4567', 'tel:5550104567'],
  ['02/123.45.67', 'tel:021234567'],
  ['+33 (0)1 23 45 67 89', 'tel:+33123456789'],
  ['0044 (0)20 7946 0000', 'tel:00442079460000'],
  ['01 23 45 67 89 poste 12', 'tel:0123456789'],
  ['01 23 45 67 89 / 06 12 34 56 78', 'tel:0123456789'],
  ['ask at reception', null],
])('"%s" dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
