import { isUtf8 } from 'node:buffer';
import { Problem } from '../http/problem.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Returns the text of a UTF-8 file without its BOM and with LF line endings. */
export function decodeCsv(bytes: Buffer): string {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    const detail = 'The file is a workbook, such as .xlsx. Save it as "CSV UTF-8".';
    throw new Problem(422, 'csv_is_workbook', detail);
  }
  // NUL is valid UTF-8, but PostgreSQL cannot store it and no text file contains it.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Problem(422, 'csv_not_utf8', 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}
