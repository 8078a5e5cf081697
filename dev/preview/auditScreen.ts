import { TOUCH_TARGET } from '../../src/ui/theme/metrics';

const CONTROLS =
  'button, input, textarea, [role="slider"], [tabindex="0"]:not([role="presentation"])';
const TEXTS = '[dir="auto"]:not(input, textarea)';
const TOLERANCE = 1;
const CATALOG_KEY = /^[a-z]\w+(\.[a-z]\w+){2,}$|{{|\bundefined\b|\bNaN\b/;

function listVisible(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], canvas'),
  );
}

function getName(element: HTMLElement): string {
  return (element.ariaLabel ?? element.innerText).replace(/\s+/g, ' ').trim().slice(0, 60);
}

function auditControl(control: HTMLElement): string[] {
  const { width, height } = control.getBoundingClientRect();
  const name = getName(control);
  // A link inside a sentence is exempt from the target size, as in WCAG.
  const isInline = getComputedStyle(control).display === 'inline';
  const isSmall = !isInline && Math.min(width, height) < TOUCH_TARGET - TOLERANCE;
  return [
    control.role === null && control.tagName === 'DIV' && `Control without a role: "${name}"`,
    name === '' && `Control without a name: ${control.outerHTML.slice(0, 80)}`,
    isSmall && `Control of ${Math.round(width)} × ${Math.round(height)}: "${name}"`,
  ].filter((problem) => problem !== false);
}

function isInHorizontalScroller(element: Element | null): boolean {
  return (
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement))
  );
}

/** Returns the words that wrap in their middle, because they are wider than their box. */
function findBrokenWords(element: HTMLElement): string[] {
  return [...element.childNodes]
    .filter((node) => node instanceof Text)
    .flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\d]{2,}/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        // A range that starts at a soft hyphen's break includes the hyphen, on the previous line.
        range.setStart(node, node.data[index - 1] === '\u00ad' ? index + 1 : index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1 ? [word] : [];
      }),
    );
}

function auditText(text: HTMLElement): string[] {
  const { left, right } = text.getBoundingClientRect();
  const isOffScreen = left < -TOLERANCE || right > innerWidth + TOLERANCE;
  return [
    CATALOG_KEY.test(text.innerText) && `Untranslated text: "${getName(text)}"`,
    isOffScreen && !isInHorizontalScroller(text) && `Text off the screen: "${getName(text)}"`,
    ...findBrokenWords(text).map((word) => `Broken word: "${word}"`),
  ].filter((problem) => problem !== false);
}

/** Returns the accessibility and layout problems of what the page shows. */
function auditScreen(): string[] {
  const controlProblems = listVisible(CONTROLS).flatMap(auditControl);
  return [...new Set([...controlProblems, ...listVisible(TEXTS).flatMap(auditText)])];
}

declare global {
  interface Window {
    auditScreen: typeof auditScreen;
  }
}

window.auditScreen = auditScreen;
