import { type ComponentRef, useImperativeHandle, useRef, useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInput, type TextInputProps, View } from 'react-native';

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
  /** Called for the first invalid field of a refused save. */
  onFieldError(fieldTop: number): void;
}

interface FormTextFieldProps extends PointFieldsProps, TextInputProps {
  name: 'name' | 'note' | 'coordinates';
  hint?: string;
}

function FormTextField(props: FormTextFieldProps) {
  const { control, onFieldFocus, onFieldError, name, ...inputProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [fieldTop, setFieldTop] = useState(0);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  // The form calls `focus` on an invalid field. If it has the focus already, no event follows.
  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      onFieldError(fieldTop);
    },
  }));
  return (
    <View onLayout={({ nativeEvent }) => setFieldTop(nativeEvent.layout.y)}>
      <TextField
        ref={inputRef}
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
