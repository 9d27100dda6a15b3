/** Apostrophes before the trigger are part of the pattern, which makes the escape reversible. */
const FORMULA_START = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** How other programs keep leading zeros in a CSV file. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** What XML 1.0 cannot hold or would normalize, and an underscore that would start an escape. */
const XLSX_ESCAPED_CHARACTER = /[^\P{Cc}\t\n]|[\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/gu;
const XLSX_ESCAPE = /_x([\dA-Fa-f]{4})_/g;

/** Prefixes an apostrophe to CSV text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell.replace(TEXT_FORMULA, '$1');
}

export function escapeXlsxText(text: string): string {
  return text.replace(XLSX_ESCAPED_CHARACTER, (character) => {
    const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${hexCode.padStart(4, '0')}_`;
  });
}

export function unescapeXlsxText(text: string): string {
  return text.replace(XLSX_ESCAPE, (_, hexCode: string) =>
    String.fromCharCode(parseInt(hexCode, 16)),
  );
}
