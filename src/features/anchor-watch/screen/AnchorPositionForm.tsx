import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LatLon } from '../../../../contracts/common';
import { calculateDestination } from '../../../geo/sphere';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { MAX_RADIUS_M } from '../rules/radius';
import { ControlPair } from './ControlPair';
import { createNumberSchema, NumberField } from './NumberField';

const BEARING_RANGE = { min: 0, max: 360 };
const DISTANCE_RANGE = { min: 0, max: MAX_RADIUS_M };

const offsetSchema = z.object({
  bearingDeg: createNumberSchema(BEARING_RANGE),
  distanceM: createNumberSchema(DISTANCE_RANGE),
});

interface AnchorPositionFormProps {
  /** Null without a fresh fix. */
  boatPosition: LatLon | null;
  onSetAnchor(center: LatLon): void;
}

export function AnchorPositionForm({ boatPosition, onSetAnchor }: AnchorPositionFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(offsetSchema),
    defaultValues: { bearingDeg: '', distanceM: '' },
  });

  function setAnchor({ bearingDeg, distanceM }: z.output<typeof offsetSchema>): void {
    if (boatPosition !== null) {
      onSetAnchor(calculateDestination(boatPosition, bearingDeg, distanceM));
    }
  }

  return (
    <Section title={t('anchor.adjust.position')}>
      {boatPosition === null ? (
        <Notice tone="warning" message={t('anchor.adjust.noFix')} />
      ) : (
        <AppText variant="caption">{t('anchor.adjust.positionHint')}</AppText>
      )}
      <ControlPair>
        <NumberField
          control={control}
          name="bearingDeg"
          label={t('anchor.adjust.bearing')}
          range={BEARING_RANGE}
        />
        <NumberField
          control={control}
          name="distanceM"
          label={t('anchor.adjust.distance')}
          range={DISTANCE_RANGE}
        />
      </ControlPair>
      <ControlPair>
        <Button
          variant="primary"
          label={t('anchor.adjust.setAnchor')}
          isDisabled={boatPosition === null}
          onPress={() => void handleSubmit(setAnchor)()}
        />
        <Button
          label={t('anchor.useMyPosition')}
          isDisabled={boatPosition === null}
          onPress={() => setAnchor({ bearingDeg: 0, distanceM: 0 })}
        />
      </ControlPair>
    </Section>
  );
}
