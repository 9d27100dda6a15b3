export type MessageParams = Readonly<Record<string, string | number>>;

/** Fills the i18next placeholders of an English message, for code that runs without i18next. */
export function interpolateMessage(message: string, params: MessageParams = {}): string {
  return message.replace(
    /\{\{(\w+)(, number)?\}\}/g,
    (_, name: string, numberFormat: string | undefined) => {
      const value = params[name] ?? '';
      return numberFormat ? value.toLocaleString('en-US') : String(value);
    },
  );
}
