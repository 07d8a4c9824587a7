import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROLS =
  'button, a[href], input, textarea, [role=radio], [role=switch], [role=slider], [role=checkbox], [role=tab]';
const TOUCH_TARGET = 44;

function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls.flatMap(control => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < least
            ? `"${name}" is ${width} by ${height}`
            : [];
        }),
      TOUCH_TARGET,
    );
}

/** Missing labels are among what axe rates serious or critical. */
async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(WCAG_AA)
    // Otherwise each audit opens a second page to join the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/** Checks what is on screen. A fault fails the test, but lets it go on to the next screen. */
export async function audit(page: Page, screen: string) {
  const faults = [
    ...(await seriousViolations(page)),
    ...(await smallTargets(page)),
  ];
  expect.soft(faults, screen).toEqual([]);
}
