import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright's launch options for the system's Chromium. Without one, it says so and ends the process. */
export function chromiumOptions() {
  const { CHROMIUM } = process.env;
  const executablePath = (CHROMIUM ? [CHROMIUM] : USUAL_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error(
      'Chromium was not found: install it, or set CHROMIUM to its path.',
    );
    process.exit(1);
  }
  // Allows software WebGL where there is no graphics card.
  const args = ['--enable-unsafe-swiftshader'];
  return { executablePath, args };
}
