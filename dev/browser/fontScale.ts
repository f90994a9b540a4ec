import { Dimensions, type TextProps } from 'react-native';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '[style*="font-size"]:not([style*="font-size"] *)';

/** react-native-web drops the scaling props, so they are read from the element's React ancestors. */
function findMaxScale(element: Element): number {
  const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  for (let fiber = elementFiber as ReactFiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the phone's text size setting, which a browser does not apply to pixel sizes. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      element.style.zoom ||= String(Math.min(fontScale, findMaxScale(element)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
