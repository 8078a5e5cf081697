import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { clampRadius, MAX_RADIUS_M, suggestRadiusM } from '../rules/radius';
import { ControlPair } from './ControlPair';
import { createNumberSchema, NumberField } from './NumberField';

const RODE_RANGE = { min: 1, max: 300 };
const BOAT_RANGE = { min: 1, max: 60 };

const suggestionSchema = z
  .object({
    rodeLengthM: createNumberSchema(RODE_RANGE),
    boatLengthM: createNumberSchema(BOAT_RANGE),
  })
  .transform(({ rodeLengthM, boatLengthM }) => suggestRadiusM(rodeLengthM, boatLengthM));

export function RadiusSuggestionForm({ onSetRadius }: { onSetRadius(radiusM: number): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(suggestionSchema),
    defaultValues: { rodeLengthM: '', boatLengthM: '' },
  });
  const suggestionM = suggestionSchema.safeParse(useWatch({ control })).data;
  const submitForm = handleSubmit((radiusM) => onSetRadius(clampRadius(radiusM)));

  return (
    <Section title={t('anchor.adjust.suggestion')}>
      <AppText variant="caption">{t('anchor.adjust.suggestionHint')}</AppText>
      <ControlPair>
        <NumberField
          control={control}
          name="rodeLengthM"
          label={t('anchor.adjust.rodeLength')}
          range={RODE_RANGE}
        />
        <NumberField
          control={control}
          name="boatLengthM"
          label={t('anchor.adjust.boatLength')}
          range={BOAT_RANGE}
        />
      </ControlPair>
      {suggestionM !== undefined && suggestionM > MAX_RADIUS_M && (
        <Notice
          tone="warning"
          message={t('anchor.adjust.tooLarge', { radius: suggestionM, max: MAX_RADIUS_M })}
        />
      )}
      <Button
        variant={suggestionM === undefined ? 'secondary' : 'primary'}
        label={
          suggestionM === undefined
            ? t('anchor.adjust.useSuggestion')
            : t('anchor.adjust.useRadius', { radius: clampRadius(suggestionM) })
        }
        onPress={() => void submitForm()}
      />
    </Section>
  );
}
