import { useNavigation } from '@react-navigation/native';
import Anchor from 'lucide-react-native/icons/anchor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';

/** Opens the anchor watch, and shows the distance to the anchor while the watch runs. */
export function AnchorButton(props: { isDense: boolean; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { anchorWatch } = useRuntime();
  const isArmed = useStore(anchorWatch, ({ state }) => state !== 'off');
  const isInterrupted = useStore(anchorWatch, (watch) => watch.isInterrupted);
  const distance = useStore(anchorWatch, ({ lastDistanceM }) => lastDistanceM?.toFixed(0) ?? '–');
  const isOutsideRing = useStore(
    anchorWatch,
    ({ ring, lastDistanceM }) => ring !== null && (lastDistanceM ?? 0) > ring.radiusM,
  );
  const commonProps = {
    onPress: () => navigation.navigate('Home', { screen: 'AnchorWatch' }),
    ...props,
  };

  if (!isArmed) {
    return <Button icon={Anchor} label={t('map.anchor')} {...commonProps} />;
  }
  if (isInterrupted) {
    return (
      <Button
        icon={TriangleAlert}
        variant="destructive"
        label={t('map.anchor')}
        accessibleName={t('map.anchorInterrupted')}
        {...commonProps}
      />
    );
  }
  return (
    <Button
      icon={isOutsideRing ? TriangleAlert : Anchor}
      variant={isOutsideRing ? 'destructive' : 'active'}
      label={`${distance} m`}
      accessibleName={t(isOutsideRing ? 'map.anchorOutside' : 'map.anchorArmed', { distance })}
      {...commonProps}
    />
  );
}
