import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage ? (
        <View style={styles.error}>
          <Icon glyph={CircleAlert} color="dangerText" size={18} />
          <AppText variant="caption" color="dangerText">
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: 96,
    // Longer text scrolls inside the field, which keeps the caret above the keyboard.
    maxHeight: 168,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.dangerText },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
