import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../ui/ChoiceChips';
import { useSetting } from './useSetting';

export function ThemeChoice() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  return (
    <ChoiceChips
      accessibleName={t('settings.theme.title')}
      options={[
        { value: 'automatic', label: t('settings.theme.automatic'), icon: SunMoon },
        { value: 'day', label: t('settings.theme.day'), icon: Sun },
        { value: 'dark', label: t('settings.theme.dark'), icon: Moon },
        { value: 'night', label: t('settings.theme.night'), icon: Eye },
      ]}
      selectedValue={theme}
      onSelect={setTheme}
    />
  );
}
