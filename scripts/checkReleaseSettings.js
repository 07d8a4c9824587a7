const isHttps = address =>
  /^https:\/\/[^\s?#]+$/i.test(address) && URL.canParse(address);

/** Throws unless the environment is fit to be written into a release. */
function checkReleaseSettings({ BACKEND_URL, SENTRY_DSN } = process.env) {
  if (!isHttps(BACKEND_URL)) {
    throw new Error(
      "A release needs BACKEND_URL set to the backend's https address, such as https://api.example.com.",
    );
  }
  if (SENTRY_DSN && !isHttps(SENTRY_DSN)) {
    throw new Error('SENTRY_DSN must be an https address, or unset.');
  }
}

module.exports = { checkReleaseSettings };
