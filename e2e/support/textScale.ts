import type { Page } from '@playwright/test';

/** React's record of an element. `return` is its parent, and `alternate` its other render. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
  alternate: Fiber | null;
}

/** Runs in the page, so it cannot use anything else in this module. */
function observeTextElements(textScale: number): void {
  const scaledFontSizes = new WeakMap<HTMLElement, string>();

  function getCurrentFiber(element: HTMLElement): Fiber | null {
    const entries = Object.entries(element);
    const fiber: Fiber = entries.find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    const props = entries.find(([key]) => key.startsWith('__reactProps$'))?.[1];
    return fiber?.memoizedProps === props ? fiber : fiber.alternate;
  }

  // react-native-web does not copy these props to the DOM, so they are read from the React tree.
  function getMaxScale(element: HTMLElement): number {
    for (let fiber = getCurrentFiber(element); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleElement(element: HTMLElement): void {
    if (scaledFontSizes.get(element) === element.style.fontSize) return;
    const scale = Math.min(textScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    scaledFontSizes.set(element, element.style.fontSize);
  }

  function scaleAllElements(): void {
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"], input, textarea')
      .forEach(scaleElement);
  }

  scaleAllElements();
  new MutationObserver(scaleAllElements).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** Multiplies font sizes and line heights by `textScale`, as a phone's text size setting does. */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  await page.addInitScript(observeTextElements, textScale);
  await page.evaluate(observeTextElements, textScale);
}
