import Papa from 'papaparse';

/** The characters that one call to the parser covers, so that a large file never blocks the app. */
const CHUNK_LENGTH = 65_536;

export interface CsvRecord {
  cells: string[];
  rowNumber: number;
  /** The index in the text at which the next record starts. */
  endIndex: number;
  hasMalformedQuote: boolean;
}

/** Yields the records of `text`, empty ones included. */
export function* readRecords(text: string, delimiter: string): Generator<CsvRecord> {
  // Splitting at LF also reads CRLF and a mixture of both: cells are trimmed later.
  const newline = /\r\n|\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  let startIndex = 0;
  let rowCount = 0;
  let chunkLength = CHUNK_LENGTH;

  while (startIndex < text.length) {
    const records: CsvRecord[] = [];
    const chunk = text.slice(startIndex, startIndex + chunkLength);
    // The parser drops one leading byte order mark; doubling it keeps its cursor aligned.
    const prefix = chunk.startsWith(Papa.BYTE_ORDER_MARK) ? Papa.BYTE_ORDER_MARK : '';
    Papa.parse<string[]>(prefix + chunk, {
      delimiter,
      newline,
      step: ({ data, errors, meta }) => {
        records.push({
          cells: data,
          rowNumber: rowCount + records.length + 1,
          endIndex: startIndex + meta.cursor,
          hasMalformedQuote: errors.length > 0,
        });
      },
    });
    if (startIndex + chunkLength >= text.length) return yield* records;

    // The chunk ends inside its last record, so the next chunk starts with that record.
    records.pop();
    yield* records;
    rowCount += records.length;
    startIndex = records.at(-1)?.endIndex ?? startIndex;
    chunkLength = records.length === 0 ? chunkLength * 2 : CHUNK_LENGTH;
  }
}
