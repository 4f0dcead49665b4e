import type { Cell, CellValue, Sheet } from 'hucre';
import { format } from 'numfmt';
import { Line, SheetFault, tidy, UNCALCULATED } from './sheet';
import { MAX_ROWS } from './workbook-repairs';

/** These round a number of twelve digits to fit its column, though the cell holds it whole. */
const PLAIN_FORMAT = /^(General|@)$/i;

/** A sheet's rows as a CSV file would hold what they show, so that one set of rules reads both. */
export function shownLines({ rows, cells, merges = [] }: Sheet): Line[] {
  const lines = rows.map((stored, row) => {
    const shown = stored.map((value, column) => textOf(value, cells?.get(`${row},${column}`)));
    const own = shown.slice(0, shown.findLastIndex(Boolean) + 1);
    return { number: row + 1, values: [...own], own, stored };
  });
  if (lines.slice(MAX_ROWS).some(({ own }) => own.length > 0)) {
    throw new SheetFault(`there are rows below the limit of row ${MAX_ROWS}`);
  }
  // A merged cell shows its first value beside each of its rows, and hides any other.
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const first = lines[startRow];
    for (const { values, stored } of lines.slice(startRow, endRow + 1)) {
      values[startCol] = first?.own[startCol] ?? '';
      stored[startCol] = first?.stored[startCol] ?? null;
      for (const cells of [values, stored]) cells.fill('', startCol + 1, endCol + 1);
    }
  }
  return lines;
}

function textOf(value: CellValue, cell?: Cell): string {
  if (value === null) return cell?.formula === undefined ? '' : UNCALCULATED;
  // In full, which tells it from an id that only looks like a date.
  if (value instanceof Date) return value.toJSON() ?? '###';
  // A spreadsheet keeps fifteen digits, so a longer id has been rounded and must show it.
  if (typeof value === 'number' && value >= 1e15) return value.toExponential();
  const pattern = cell?.style?.numFmt ?? 'General';
  // A format acts on text only where it has an @.
  const applies = typeof value === 'number' || (value && pattern.includes('@'));
  if (!applies || PLAIN_FORMAT.test(pattern)) return tidy(String(value));
  return tidy(format(pattern, value, { throws: false, invalid: '#FORMAT!' }));
}
