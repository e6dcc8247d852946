import { writeFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/support/paths';

/** A skeleton or a spinner never stops moving, so the wait for a still frame is bounded. */
const MAX_FRAME_COUNT = 8;

/** These concern a web page's structure or keyboard scrolling, which a phone screen does not have. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

/** react-native-web removes the dialog role, but not aria-modal, from a sheet that another covers. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousImage = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_MODAL_SELECTOR)
    .options({ resultTypes: ['violations'] })
    .disableRules(WEB_ONLY_RULES)
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Writes screenshots/<variant>/<name>.png, and fails the test on a serious axe violation. */
export async function capture(page: Page, name: string): Promise<void> {
  const variantName = test.info().project.name.replace(/^screens-/, '');
  const filePath = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    variantName,
    `${name}.png`,
  );
  // Moves the pointer off the last control that it clicked.
  await page.mouse.move(0, 0);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeStableScreenshot(page));

  expect
    .soft(await findSeriousViolations(page), `axe violations in ${name}`)
    .toEqual([]);
}
