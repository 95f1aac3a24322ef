import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface NumberFieldProps extends Omit<TextInputProps, 'style' | 'inputMode'> {
  label: string;
  /** For one field of a group that has a common visible label. */
  isLabelHidden?: boolean;
  suffix?: string;
  keypad?: 'decimal' | 'numeric';
  error?: string | null;
  /** Marks the field as invalid when its group shows the message. */
  isInvalid?: boolean;
  /** Darkens the field, for use on a card or a sheet. */
  isOnSurface?: boolean;
  ref?: Ref<TextInput>;
}

const FIELD_HEIGHT = 60;

export function NumberField({
  label,
  isLabelHidden = false,
  suffix,
  keypad = 'decimal',
  error,
  isInvalid = Boolean(error),
  isOnSurface = false,
  onFocus,
  onBlur,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isOnSurface && styles.darkBox,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={suffix}
          inputMode={keypad}
          // iOS number pads have no return key; with this value React Native adds a Done toolbar.
          returnKeyType="done"
          keyboardAppearance="dark"
          selectTextOnFocus
          selectionColor={colors.link}
          placeholderTextColor={colors.outline}
          maxFontSizeMultiplier={1.3}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.3} aria-hidden>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  darkBox: { backgroundColor: colors.background },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: 0,
    color: colors.text,
    fontFamily: fonts.number,
    fontSize: typography.number.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
