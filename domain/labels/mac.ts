const MAC_SPELLINGS = [
  /^[0-9A-F]{2}([-:. ]?)[0-9A-F]{2}(\1[0-9A-F]{2}){4}$/,
  /^[0-9A-F]{4}([-. ])[0-9A-F]{4}\1[0-9A-F]{4}$/,
  /^[0-9A-F]{6}-[0-9A-F]{6}$/,
];

/** Converts any usual spelling of a MAC address to `XX:XX:XX:XX:XX:XX`. */
export function parseMac(text = ''): string | undefined {
  const upperText = text.trim().toUpperCase();
  return MAC_SPELLINGS.some((spelling) => spelling.test(upperText))
    ? upperText.match(/[0-9A-F]{2}/g)?.join(':')
    : undefined;
}
