import { Cell, CellValue, formatValue, Sheet } from 'hucre';
import { Line, SheetFault, tidy, UNCALCULATED } from './sheet';
import { MAX_ROWS } from './workbook-repairs';

/** A sheet's rows as a CSV file would hold what they show, so that one set of rules reads both. */
export function shownLines({ rows, cells, merges = [] }: Sheet): Line[] {
  const grid = rows.map((values, row) => {
    const shown = values.map((value, column) => textOf(value, cells?.get(`${row},${column}`)));
    return shown.slice(0, shown.findLastIndex(Boolean) + 1);
  });
  if (grid.slice(MAX_ROWS).some((values) => values.length > 0)) {
    throw new SheetFault(`there are rows below the limit of row ${MAX_ROWS}`);
  }
  // A merged cell shows its first value beside each of its rows, and hides any other.
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const value = grid[startRow]?.[startCol] ?? '';
    for (const values of grid.slice(startRow, endRow + 1)) {
      values.fill('', startCol, endCol + 1);
      values[startCol] = value;
    }
  }
  return grid.map((values, index) => ({ number: index + 1, values }));
}

function textOf(value: CellValue, cell?: Cell): string {
  if (value === null) return cell?.formula === undefined ? '' : UNCALCULATED;
  // In full, which tells it from an id that only looks like a date.
  if (value instanceof Date) return value.toJSON() ?? '#NUM!';
  // A spreadsheet keeps fifteen digits, so a longer id has been rounded and must show it.
  if (typeof value === 'number' && value >= 1e15) return value.toExponential();
  // hucre knows General only when it stands alone.
  const format = cell?.style?.numFmt?.replace(/(?<=.)General|General(?=.)/i, '0');
  return tidy(format ? formatValue(value, format) : String(value));
}
