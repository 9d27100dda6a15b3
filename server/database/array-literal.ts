/**
 * An array parameter, built several times faster than `pg` builds it. No value may hold a control
 * character: of JSON's escapes, PostgreSQL reads only those of a quote and a backslash.
 */
export function toArrayLiteral(values: readonly unknown[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}
