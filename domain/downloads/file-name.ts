const MAX_PART_LENGTH = 40;

/** Joins `parts` into a name, without extension, that is safe in a header and on any file system. */
export function buildFileName(parts: readonly string[]): string {
  return parts
    .flatMap((part) => {
      const unaccented = part.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
      return unaccented.slice(0, MAX_PART_LENGTH).match(/[A-Za-z0-9]+/g) ?? [];
    })
    .join('-');
}
