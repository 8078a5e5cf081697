import { getMaxFontScale } from '../../src/ui/theme/typography';

function scaleText(element: HTMLElement, fontScale: number): void {
  element.style.removeProperty('font-size');
  element.style.removeProperty('line-height');
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(fontFamily));
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`;
}

/** Enlarges text as the phone's text size setting does, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      scaleText(element, fontScale);
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
