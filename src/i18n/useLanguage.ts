import { useTranslation } from 'react-i18next';

import type { Language } from '../../contracts/common';
import { selectLanguage } from './createI18n';

/** Returns the key with which to read the pack's translated text. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
