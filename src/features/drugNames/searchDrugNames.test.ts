import { loadDrugNames } from './loadDrugNames';
import { searchDrugNames } from './searchDrugNames';

function importSearchWithLoader(loadNames) {
  jest.resetModules();
  jest.doMock('./loadDrugNames', () => ({ loadDrugNames: loadNames }));
  return require('./searchDrugNames').searchDrugNames;
}

function throwLoadError() {
  throw new Error('drugNames.json failed to load');
}

describe('matching', () => {
  test.each([
    ['METFORMIN', 'Metformin'],
    ['  metformin\u00a0', 'Metformin'],
    ['paracétamol', 'Paracetamol'],
    ['parace\u0301tamol', 'Paracetamol'],
    ['İbuprofen', 'Ibuprofen'],
    ['ｓａｌｂｕｔａｍｏｌ', 'Salbutamol'],
    ['folic   acid', 'Folic acid'],
    ['co codamol', 'Co-codamol'],
    ['omega–3', 'Omega-3'],
    ['st johns wort', "St. John's wort"],
    ['St. John’s', "St. John's wort"],
  ])('query %j matches %j', (query, expectedName) => {
    expect(searchDrugNames(query)).toEqual([expectedName]);
  });

  test.each(['', '   ', '-', '.*', '(', 'zzzz', '💊'])('query %j matches nothing', query => {
    expect(searchDrugNames(query)).toEqual([]);
  });

  test('ranks every bundled name first when it is the query', () => {
    const names = loadDrugNames();
    expect(names.map(name => searchDrugNames(name)[0])).toEqual(names);
  });
});

describe('ranking', () => {
  const names = ['Amlodipine', 'Co-dydramol', 'Diazepam', 'Digoxin', 'Vitamin D'];

  test('orders prefix, word-prefix and substring matches', () => {
    const search = importSearchWithLoader(() => names);
    expect(search('d')).toEqual(['Diazepam', 'Digoxin', 'Co-dydramol', 'Vitamin D', 'Amlodipine']);
  });

  test('applies the limit after ranking', () => {
    const search = importSearchWithLoader(() => names);
    expect(search('d', 1)).toEqual(['Diazepam']);
  });

  test('returns five names by default', () => {
    expect(searchDrugNames('a')).toHaveLength(5);
  });

  test.each([0, -1])('returns no names for limit %d', limit => {
    expect(searchDrugNames('a', limit)).toEqual([]);
  });
});

describe('loading', () => {
  test('does not load the list before the first non-blank query', () => {
    const loadNames = jest.fn(() => ['Aspirin']);
    importSearchWithLoader(loadNames)('');
    expect(loadNames).not.toHaveBeenCalled();
  });

  test('loads the list once', () => {
    const loadNames = jest.fn(() => ['Aspirin']);
    const search = importSearchWithLoader(loadNames);
    search('a');
    search('as');
    expect(loadNames).toHaveBeenCalledTimes(1);
  });

  test('returns no names when the list fails to load', () => {
    expect(importSearchWithLoader(throwLoadError)('asp')).toEqual([]);
  });

  test('retries after a load failure', () => {
    const loadNames = jest.fn(() => ['Aspirin']).mockImplementationOnce(throwLoadError);
    const search = importSearchWithLoader(loadNames);
    search('as');
    expect(search('asp')).toEqual(['Aspirin']);
  });
});
