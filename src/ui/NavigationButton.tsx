import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import type { SquareButtonProps } from './SquareButton';
import { useLayout } from './useLayout';

export interface NavigationButtonProps {
  kind: 'menu' | 'back';
  variant?: SquareButtonProps['variant'];
}

/** The top left button. The menu button is absent while the drawer is permanent. */
export function NavigationButton({ kind, variant }: NavigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermanentDrawer } = useLayout();
  if (kind === 'back') {
    return (
      <IconButton
        icon={ChevronLeft}
        variant={variant}
        accessibleName={t('common.back')}
        onPress={() => navigation.goBack()}
      />
    );
  }
  if (hasPermanentDrawer) {
    return null;
  }
  return (
    <IconButton
      icon={Menu}
      variant={variant}
      accessibleName={t('common.menu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
