import { getMaxFontScale } from '../../src/ui/theme/typography';

const scaledFontSizes = new WeakMap<HTMLElement, string>();

function scaleText(element: HTMLElement, fontScale: number): void {
  if (scaledFontSizes.get(element) === element.style.fontSize) {
    return;
  }
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(fontFamily));
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`;
  scaledFontSizes.set(element, element.style.fontSize);
}

/** Enlarges text as the phone's text size setting does, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  const observer = new MutationObserver(() => {
    // react-native-web gives `dir` to text inputs and to each outermost text element.
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      scaleText(element, fontScale);
      element
        .querySelectorAll<HTMLElement>('[style*="font-size"]')
        .forEach((nestedText) => scaleText(nestedText, fontScale));
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
