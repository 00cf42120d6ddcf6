import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed input in the app's type and colours. */
export function BareTextInput({ style, ...inputProps }: InputProps) {
  return (
    <TextInput
      keyboardAppearance="dark"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      style={[styles.bareInput, style]}
      {...inputProps}
    />
  );
}

type Props = InputProps & { label: string; error?: string; hint?: string };

export function TextField({ label, error, hint, onBlur, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textTertiary">
        {label}
      </AppText>
      <BareTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
        {...inputProps}
      />
      {message !== undefined && (
        <AppText variant="bodySmall" color={error ? 'error' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bareInput: {
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
