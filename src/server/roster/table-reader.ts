import * as v from 'valibot';
import { LIST_SEPARATOR } from './cells';
import { SHOWN } from './findings';
import { RosterSource, rowsOf, SheetFault, SheetName, SheetRow, UNCALCULATED } from './sheet';

export type RowShape<Row> = v.GenericSchema<unknown, Row> & { readonly entries: v.ObjectEntries };

const OVERFLOW =
  'the row has more cells than the header; name each column, and put quotation marks around a list';
const SPILT = 'is in a column with no name; put the whole list in one cell, or name the column';

/** Checks each sheet's rows against a shape, and gathers the faults of all. */
export class TableReader {
  readonly faults: string[] = [];
  faultCount = 0;
  /** In lower case. It is filled once the rotations have been read. */
  readonly rotationIds = new Set<string | undefined>();

  constructor(private readonly source: RosterSource) {}

  *rows(sheet: SheetName, shape: RowShape<unknown>): Iterable<SheetRow> {
    const columns = Object.keys(shape.entries);
    try {
      yield* rowsOf(this.source.linesOf(sheet, columns), columns, this.source.allowsNotes);
    } catch (error) {
      if (!(error instanceof SheetFault)) throw error;
      this.report(sheet, error.line, error.message);
    }
  }

  /** Rows that differ only in their rotations become one. */
  read<Row extends { id: string; rotationIds?: string[] }>(
    sheet: SheetName,
    shape: RowShape<Row>,
    rows = this.rows(sheet, shape),
  ): Row[] {
    const firsts = new Map<string, { line: number; row: Row }>();
    for (const { line, cells, unnamed, overflows } of rows) {
      // A note is ignored, but a list that runs on into the next column is no note.
      const spilt = sheet !== 'rotations' && unnamed.find((value) => this.isList(value));
      if (overflows) this.report(sheet, line, OVERFLOW);
      else if (spilt) this.report(sheet, line, `${quote(spilt)} ${SPILT}`);
      // Once the list is full, a row's first fault is enough for the count.
      const config = { abortPipeEarly: true, abortEarly: this.faultCount > SHOWN };
      const { success, output: row, issues } = v.safeParse(shape, cells, config);
      if (!success) {
        for (const issue of issues) this.report(sheet, line, causeOf(issue, cells));
        continue;
      }
      const first = firsts.get(row.id.toLowerCase());
      const difference = first && differenceOf(first.row, row);
      if (difference) {
        const place = `${this.source.rowWord} ${first.line}`;
        this.report(sheet, line, `id ${quote(row.id)} is already on ${place}, where ${difference}`);
      } else if (first) first.row.rotationIds?.push(...(row.rotationIds ?? []));
      else firsts.set(row.id.toLowerCase(), { line, row });
    }
    return [...firsts.values()].map(({ row }) => row);
  }

  private isList(value: string): boolean {
    const ids = value.toLowerCase().split(LIST_SEPARATOR);
    return ids.every((id) => !id || this.rotationIds.has(id));
  }

  private report(sheet: SheetName, line: number | undefined, cause: string): void {
    if (++this.faultCount > SHOWN) return;
    const place = line ? `, ${this.source.rowWord} ${line}` : '';
    this.faults.push(`${this.source.labelOf(sheet)}${place}: ${cause}`);
  }
}

function causeOf(issue: v.BaseIssue<unknown>, cells: SheetRow['cells']): string {
  const column = v.getDotPath(issue) ?? '';
  const value = cells[column];
  if (value === UNCALCULATED) {
    return `${column} is a formula with no stored result; open and save the file in a spreadsheet`;
  }
  return value ? `${column} ${quote(value)} ${issue.message}` : `${column} is empty`;
}

function differenceOf(first: Record<string, unknown>, row: typeof first): string | undefined {
  const column = Object.keys(row).find((key) => key !== 'rotationIds' && row[key] !== first[key]);
  return column && `${column} is ${quote(String(first[column]))}`;
}

function quote(value: string): string {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);
}
