import Papa from 'papaparse';

import { getDatePart, getTimePart } from '../../shared/datetime/localDateTime';
import { roundAmount } from '../../shared/units';
import type { DoseLogRow } from './doseLogRepository';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

/** papaparse's own pattern misses a formula in a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** The names and values are a file format, so they are the same in every locale. */
const COLUMNS: Record<string, (row: DoseLogRow) => string> = {
  date: row => getDatePart(row.dateTime),
  'time scheduled': row => (row.isScheduled ? getTimePart(row.dateTime) : ''),
  medication: row => row.medicationName,
  amount: row => String(roundAmount(row.amount)),
  unit: row => row.unit,
  status: row => row.status,
  'time recorded': row => row.actionAt?.replace('T', ' ') ?? '',
  placebo: row => (row.placebo ? 'yes' : 'no'),
};

function formatLines(lines: string[][]): string {
  return (
    Papa.unparse(lines, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING
  );
}

/** Spreadsheets read the file as UTF-8 only when it has a byte-order mark. */
export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(COLUMNS)]);
}

/** `rows` must not be empty. */
export function formatCsvRows(rows: readonly DoseLogRow[]): string {
  const cellFormatters = Object.values(COLUMNS);
  return formatLines(rows.map(row => cellFormatters.map(formatCell => formatCell(row))));
}
