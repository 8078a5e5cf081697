import { addSoftHyphens } from '../i18n/addSoftHyphens';
import { keepUnitsTogether } from '../i18n/keepUnitsTogether';
import { useIsLargeText } from './useLayout';

/** Tells whether words are hyphenated, and returns a function that marks where a text may wrap. */
export function useLineBreaking() {
  const isHyphenated = useIsLargeText();
  return {
    isHyphenated,
    markLineBreaks: (text: string) => keepUnitsTogether(isHyphenated ? addSoftHyphens(text) : text),
  };
}
