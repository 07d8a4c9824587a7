const FORMAT = 'longwick-cache 1';

/* eslint-disable no-bitwise */
function checksum(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 65599 + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
}
/* eslint-enable no-bitwise */

function headerOf(json: string): string {
  return `${FORMAT} ${checksum(json)}\n`;
}

/** JSON under a line that gives the format's version and a checksum. */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return headerOf(json) + json;
}

/** Throws when the text is cut off, garbled or of another version. */
export function unseal(text: string): unknown {
  const json = text.slice(text.indexOf('\n') + 1);
  if (!text.startsWith(headerOf(json))) {
    throw new Error('The cache file is damaged or of another version');
  }
  return JSON.parse(json);
}
