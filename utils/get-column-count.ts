const MAX_CODE_LENGTH = 3;
/** The longest label that fits a third of a card on the narrowest phone. */
const MAX_SHORT_LABEL_LENGTH = 9;

/** The number of columns in which `labels` fit and leave the fullest last row. */
export function getColumnCount(labels: readonly string[]): number {
  const maxLength = Math.max(...labels.map(({ length }) => length));
  if (maxLength <= MAX_CODE_LENGTH) {
    return Math.min(labels.length, 5);
  }
  const fitsThree = maxLength <= MAX_SHORT_LABEL_LENGTH && labels.length !== 4;
  return Math.min(labels.length, fitsThree ? 3 : 2);
}
