import axe from 'axe-core';
import { expect } from '@playwright/test';

// All of axe's usual rules, and the WCAG 2.2 rule that it leaves off.
const OPTIONS = { resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } };

// What lies under an open dialog is out of reach, so the dialog alone counts.
const runAxe = (options) => window.axe.run(document.querySelector('[role=dialog]') ?? document, options);

async function violationsOn(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(runAxe, OPTIONS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Waits for `sign`, a text or a locator, and has axe check the page. The walk goes on after a violation. */
export async function audit(page, sign) {
  const locator = typeof sign === 'string' ? page.getByText(sign) : sign;
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  // Text that is still fading in has less contrast, so a violation has to last.
  await expect
    .configure({ soft: true })
    .poll(() => violationsOn(page), { message: `Violations with ${sign} in view`, timeout: 10_000 })
    .toEqual([]);
}
