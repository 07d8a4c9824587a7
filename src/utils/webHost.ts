const WEB_ADDRESS =
  /^https?:\/\/(?:[^/\\?#]*@)?(?!:)([^/\\?#@\s]+)(?=[/\\?#]|$)/i;

/** The site of an http or https address. Any other address has none, and is never opened. */
export function webHost(url: string): string | null {
  return WEB_ADDRESS.exec(url)?.[1].toLowerCase() ?? null;
}
