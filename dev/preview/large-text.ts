/** A browser has no system text size, so this scales text as a phone set to 200% would. */
import { Dimensions, type TextProps } from 'react-native';

const FONT_SCALE = 2;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, which only React's tree still holds. */
function getScale(element: HTMLElement): number {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let node: Fiber | null = fiber; node; node = node.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(FONT_SCALE, maxFontSizeMultiplier);
  }
  return FONT_SCALE;
}

function scaleText(): void {
  const selector = '#app-frame :is([dir=auto], [style*=font-size])';
  for (const element of Array.from(document.querySelectorAll<HTMLElement>(selector))) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      const size = element.style[property] || getComputedStyle(element)[property];
      if (size.endsWith('px')) element.style[property] = `calc(${size} * ${getScale(element)})`;
    }
  }
}

export function emulateLargeText(): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: FONT_SCALE });
  const options = { subtree: true, childList: true, attributeFilter: ['style'] };
  new MutationObserver(scaleText).observe(document.body, options);
}
