import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Article } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/RowCard';
import { SPACING } from '../../ui/theme/metrics';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { SignalRow } from './SignalRow';

export function SignalGroup({ group }: { group: Article['signalGroups'][number] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [playbackOverride, setPlaybackOverride] = useState<boolean | null>(null);
  const isPlaying = playbackOverride ?? !isMotionReduced;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="title">
        {group.title[language]}
      </AppText>
      <RowCard>
        {group.signals.map((signal, index) => (
          <SignalRow key={index} signal={signal} isFlashing={isPlaying && isFocused} />
        ))}
      </RowCard>
      {group.signals.some(({ flashesPerMinute }) => flashesPerMinute !== null) && (
        <Button
          variant="outlined"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'info.pauseFlashing' : 'info.playFlashing')}
          onPress={() => setPlaybackOverride(!isPlaying)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md, marginTop: SPACING.xl } });
