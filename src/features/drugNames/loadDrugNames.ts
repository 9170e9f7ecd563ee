import drugNames from './drugNames.json';

/**
 * Returns the bundled names in alphabetical order. Metro's inline requires defer the evaluation
 * of this module, and therefore of the JSON file, until the first call.
 */
export function loadDrugNames(): readonly string[] {
  return drugNames;
}
