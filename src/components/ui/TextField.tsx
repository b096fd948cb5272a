import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors, useThemeName } from '@/hooks/useTheme';

import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to the placeholder and to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** At the end of the line under the field, such as a character count. */
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {(error ?? hint) !== undefined && (
        <View style={styles.footer}>
          <Text color="negative" role={error ? 'alert' : undefined} style={styles.error}>
            {error}
          </Text>
          {hint !== undefined && (
            <Text variant="detail" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  focused: { borderColor: colors.textMuted },
  invalid: { borderColor: colors.negative },
  leading: { paddingLeft: 14 },
  // The box draws the focus state, so the input has no outline of its own.
  input: {
    ...FONT_STYLES.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACING.md },
  error: { flex: 1 },
}));
