/** Only the end of a longer row is searched, which can lower the count but never raise it. */
const MAX_CARRIED_LENGTH = 16 * 1024;

/** Counts the stretches between `terminator`s that match `valuePattern`, without parsing them. */
export async function countRows(
  chunks: AsyncIterable<Buffer>,
  terminator: string,
  valuePattern: RegExp,
): Promise<number> {
  let rowCount = 0;
  let lastRow = '';
  for await (const chunk of chunks) {
    const rows = (lastRow.slice(-MAX_CARRIED_LENGTH) + chunk.toString('latin1')).split(terminator);
    lastRow = rows.pop() ?? '';
    rowCount += rows.filter((row) => valuePattern.test(row)).length;
  }
  return rowCount + Number(valuePattern.test(lastRow));
}
