import { loadDrugNames } from './loadDrugNames';

const names = loadDrugNames();
const lowerCaseNames = names.map(name => name.toLowerCase());

test('the list has no duplicates', () => {
  expect(new Set(lowerCaseNames).size).toBe(names.length);
});

test('the list is sorted, ignoring case', () => {
  expect(lowerCaseNames).toEqual([...lowerCaseNames].sort());
});

test('every name is capitalized and has single spaces between words', () => {
  expect(names.filter(name => !/^[A-Z][\w.'-]*( [\w.'-]+)*$/.test(name))).toEqual([]);
});
