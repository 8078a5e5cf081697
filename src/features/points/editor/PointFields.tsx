import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { ChoiceChips } from '../../../ui/ChoiceChips';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { CATEGORY_ICONS } from '../categoryIcons';
import { POINT_CATEGORIES } from '../userPoint';
import type { PointEditor } from './usePointEditor';

interface PointFieldsProps {
  control: PointEditor['form']['control'];
  /** `fieldTop` is the field's offset in the parent view. */
  onFieldFocus(fieldTop: number): void;
}

interface FormTextFieldProps extends PointFieldsProps, TextInputProps {
  name: 'name' | 'note' | 'coordinates';
  hint?: string;
}

function FormTextField({ control, onFieldFocus, name, ...inputProps }: FormTextFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [fieldTop, setFieldTop] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setFieldTop(nativeEvent.layout.y)}>
      <TextField
        ref={ref}
        label={t(`points.editor.${name}`)}
        value={value}
        onChangeText={onChange}
        onFocus={() => onFieldFocus(fieldTop)}
        onBlur={onBlur}
        errorMessage={fieldState.error?.message}
        {...inputProps}
      />
    </View>
  );
}

export function PointFields(props: PointFieldsProps) {
  const { t } = useTranslation();
  const categoryOptions = POINT_CATEGORIES.map((value) => ({
    value,
    label: t(`points.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <>
      <FormTextField {...props} name="name" enterKeyHint="done" />
      <Section title={t('points.editor.category')}>
        <Controller
          control={props.control}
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
      <FormTextField {...props} name="note" multiline />
      <FormTextField
        {...props}
        name="coordinates"
        hint={t('points.editor.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
