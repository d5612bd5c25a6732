import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { rootDirectory } from '../../dev/paths.ts';

const frameIntervalMs = 250;
const maxFrameCount = 8;

/**
 * Returns the first frame that equals the one before it, or the last if a spinner keeps moving.
 * Reanimated animates from JavaScript, so the browser cannot say when it has finished.
 */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < maxFrameCount; frameCount += 1) {
    await page.waitForTimeout(frameIntervalMs);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These concern the browser's document and keyboard, which a phone does not have.
    .disableRules(['document-title', 'meta-viewport', 'scrollable-region-focusable'])
    .analyze();
  return violations.map(({ id, help, nodes }) => {
    const example = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    return `${id} (${nodes.length}): ${help}: ${example}`;
  });
}

/** Saves `page` in both color schemes, in a directory named after its width and `scenarioFile`. */
export async function captureScreen(page: Page, scenarioFile: string, name: string): Promise<void> {
  const width = String(page.viewportSize()?.width);
  const area = path.parse(scenarioFile).name;
  const outputDirectory = path.join(rootDirectory, 'screenshots', width, area);
  await mkdir(outputDirectory, { recursive: true });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}.png`;
    await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    // Soft, so that the scenario still saves its remaining screenshots before it fails.
    expect.soft(await findAxeViolations(page), `axe violations in ${fileName}`).toEqual([]);
  }
}
