import type { BrowserContext } from '@playwright/test';

/** Chromium logs every failed request, and tests fail requests on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
      errors.push(message.text());
    }
  });
}
