import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../ui/Button';
import type { Destination } from './goToStore';
import { useGoTo } from './useGoTo';

interface GoToButtonProps {
  destination: Destination;
  style?: StyleProp<ViewStyle>;
}

export function GoToButton({ destination, style }: GoToButtonProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  return (
    <Button
      icon={Navigation}
      label={t('goTo.action')}
      onPress={() => goTo(destination)}
      style={style}
    />
  );
}
