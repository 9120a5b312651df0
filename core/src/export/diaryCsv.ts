import Papa from 'papaparse';
import type { PlainDate } from '../time/dates';
import { COLUMNS } from './columns';
import { diaryRows, type WholeDiary } from './diaryRows';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's own pattern misses a formula that follows spaces or spans lines. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

export interface CsvFile {
  name: string;
  text: string;
}

export function diaryCsv(diary: WholeDiary, today: PlainDate): CsvFile {
  const table = Papa.unparse(diaryRows(diary), { columns: [...COLUMNS], escapeFormulae: FORMULA_START });
  return {
    name: `driver-health-${today}${diary.complete ? '' : '-partial'}.csv`,
    text: `${BYTE_ORDER_MARK}${table}\r\n`,
  };
}
