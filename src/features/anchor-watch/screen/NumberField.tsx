import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../../ui/TextField';

interface NumberRange {
  min: number;
  max: number;
}

/** Parses typed text. A decimal comma is accepted, because German keypads have no point. */
export function createNumberSchema({ min, max }: NumberRange) {
  return z
    .string()
    .trim()
    .regex(/^\d+([.,]\d*)?$/)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(min).max(max));
}

interface NumberFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  range: NumberRange;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  range,
}: NumberFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      label={label}
      inputMode="decimal"
      maxLength={6}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error && t('anchor.adjust.outOfRange', { ...range })}
    />
  );
}
