import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { createScreenData, openScreen, SCREENS } from '../support/screens';

let screenData;

test.beforeAll(async ({ server }) => {
  screenData = await createScreenData(server);
});

async function findSeriousViolations(page, axeOptions = {}) {
  const axe = new AxeBuilder({ page }).options({
    resultTypes: ['violations'],
    preload: false,
    ...axeOptions,
  });
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter((violation) => ['serious', 'critical'].includes(violation.impact))
    .flatMap((violation) =>
      violation.nodes.map((node) => `${violation.id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const screen of SCREENS) {
  test(`"${screen.name}" has no serious axe violation in light or dark mode`, async ({ openApp }) => {
    const { page } = await openScreen(openApp, screen, screenData);
    expect(await findSeriousViolations(page)).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await findSeriousViolations(page, { runOnly: ['color-contrast'] })).toEqual([]);
  });
}
