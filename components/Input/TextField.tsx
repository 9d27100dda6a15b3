import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from '@/components/Input/Field';
import { AppText } from '@/components/Text/AppText';
import { FONTS, MAX_FONT_SCALES, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useColors } from '@/hooks/theme/useColors';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'> & {
    readonly ref?: Ref<TextInput>;
    readonly value: string;
    readonly onChange: (text: string) => void;
    readonly onBlur?: () => void;
    /** For serials, MAC addresses and coordinates: monospaced, and never autocorrected. */
    readonly isMono?: boolean;
    /** Tinted icon buttons beside the input. */
    readonly leading?: ReactNode;
    readonly trailing?: ReactNode;
    /** Shown inside the input, at its right. */
    readonly unit?: string;
  };

export function TextField({
  label,
  isRequired,
  hint,
  warning,
  error,
  onChange,
  onBlur,
  isMono,
  leading,
  trailing,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} isRequired={isRequired} hint={hint} warning={warning} error={error}>
      <View style={styles.row}>
        {leading}
        <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
          <TextInput
            aria-label={label}
            autoCorrect={!isMono}
            // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
            scrollEnabled={false}
            maxFontSizeMultiplier={MAX_FONT_SCALES.content}
            placeholderTextColor={colors.placeholder}
            {...inputProps}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, isMono && styles.mono, inputProps.multiline && styles.multiline]}
          />
          {!!unit && (
            <AppText color="secondary" style={styles.unit}>
              {unit}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.icon, boxShadow: `0 0 0 1px ${colors.icon}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: FONTS.mono },
  multiline: { minHeight: 92, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACING.md },
}));
