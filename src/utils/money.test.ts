import {formatMoney, parseAmount} from './money';

test.each([
  ['64.35', 6435],
  ['55', 5500],
  [' £55.5 ', 5550],
  ['55,50', 5550],
  ['1,200.00', 120000],
  ['.30', 30],
  ['', null],
  ['55.555', null],
  ['-5', null],
  ['1e3', null],
])('"%s" parses to %s pence', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  [5500, '£55'],
  [6435, '£64.35'],
  [120050, '£1,200.50'],
  [-5500, '−£55'],
])('%d pence formats as %s', (amountPence, expected) => {
  expect(formatMoney(amountPence)).toBe(expected);
});
