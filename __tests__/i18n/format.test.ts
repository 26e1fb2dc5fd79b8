import {formatFileSize, formatNumber, formatRelativeDate, i18n} from '../../src/i18n';

const NOW = new Date(2027, 0, 10, 18, 0).getTime();

afterEach(() => i18n.changeLanguage('en'));

test('an English number has a decimal point and comma groups', () => {
  expect(formatNumber(18406.5)).toBe('18,406.5');
});

test('a Russian number has a decimal comma and space groups', async () => {
  await i18n.changeLanguage('ru');

  expect(formatNumber(18406.5)).toBe('18\u00a0406,5');
});

test('a file size uses the largest unit that fits', () => {
  expect(formatFileSize(1_572_864)).toBe('1.5 MB');
});

test.each([
  [new Date(2027, 0, 10, 14, 20), 'today, 14:20'],
  [new Date(2027, 0, 9, 23, 59), 'yesterday'],
  [new Date(2027, 0, 2), '2 January'],
  [new Date(2026, 11, 28), '28 December 2026'],
])('the relative date of %s is "%s"', (date, expected) => {
  expect(formatRelativeDate(date.getTime(), NOW)).toBe(expected);
});
