import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ChoiceChips } from '../../../ui/ChoiceChips';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { CATEGORY_ICONS } from '../categoryIcons';
import { POINT_CATEGORIES } from '../userPoint';
import type { PointEditor } from './usePointEditor';

type FormControl = PointEditor['form']['control'];

interface FormTextFieldProps extends TextInputProps {
  control: FormControl;
  name: 'name' | 'note' | 'coordinates';
  hint?: string;
}

function FormTextField({ control, name, ...fieldProps }: FormTextFieldProps) {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`points.editor.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

export function PointFields({ control }: { control: FormControl }) {
  const { t } = useTranslation();
  const categoryOptions = POINT_CATEGORIES.map((value) => ({
    value,
    label: t(`points.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <>
      <FormTextField control={control} name="name" enterKeyHint="done" />
      <Section title={t('points.editor.category')}>
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <ChoiceChips
              accessibleName={t('points.editor.category')}
              options={categoryOptions}
              selectedValue={field.value}
              onSelect={field.onChange}
            />
          )}
        />
      </Section>
      <FormTextField control={control} name="note" multiline />
      <FormTextField
        control={control}
        name="coordinates"
        hint={t('points.editor.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
