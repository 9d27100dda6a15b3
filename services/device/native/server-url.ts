const SERVER_URL_PATTERN = /^(https?):\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Validates the `SERVER_URL` setting and returns it without a trailing slash. */
export function parseServerUrl(value: string, { isRelease }: { isRelease: boolean }): string {
  const protocol = SERVER_URL_PATTERN.exec(value)?.[1]?.toLowerCase();
  if (!protocol) {
    throw new Error(
      `SERVER_URL must be a URL such as https://mastline.example.com, got "${value}"`,
    );
  }
  if (isRelease && protocol !== 'https') {
    throw new Error(`SERVER_URL must use https in a release build, got "${value}"`);
  }
  return value.replace(/\/+$/, '');
}
