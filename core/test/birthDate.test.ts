import { expect, test } from 'vitest';
import { readDateOfBirth } from '../src/input/date';

const read = (text) => readDateOfBirth(text, '2027-03-16');

test.each([
  '24.3.86',
  '24/03/86',
  '240386',
  ' 24-3-86 ',
  '24,3,86',
  '24 march 86',
  '24th Mar ’86',
  'Mar 24, 86',
  '24MAR86',
  '24031986',
  '1986-03-24',
  '19860324',
])('%j is 24 March 1986', (text) => {
  expect(read(text)).toEqual({ value: '1986-03-24' });
});

test.each(['24 Sept 1986', '24. sept. 86', '24 September 1986'])('%j is in September', (text) => {
  expect(read(text)).toEqual({ value: '1986-09-24' });
});

test('a short year lies in the last hundred', () => {
  expect(['1.2.05', '29.2.00', '1.2.52'].map((text) => read(text).value)).toEqual([
    '2005-02-01',
    '2000-02-29',
    '1952-02-01',
  ]);
});

test('a short year settles neither the order nor an impossible day', () => {
  expect(read('01/05/86').error).toMatch(/either way round/);
  expect(read('30.2.86').error).toMatch(/real date/);
});
