export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const XML_ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

/** Drops the control characters that XML 1.0 cannot hold. */
export function escapeXml(text: string): string {
  return text.replace(
    /[&<>"\ufffe\uffff]|[^\P{Cc}\t\n]/gu,
    (character) => XML_ENTITIES[character] ?? '',
  );
}
