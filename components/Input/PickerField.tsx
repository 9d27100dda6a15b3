import type { ReactElement, ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { Field, type FieldProps } from '@/components/Input/Field';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type PickerFieldProps = FieldProps & {
  /** The chosen value in words, or null to show `placeholder`. */
  readonly valueText: string | null;
  readonly placeholder?: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
  readonly children?: ReactNode;
};

/** A field that looks like an input and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  children,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!fieldProps.error && styles.invalid]}
      >
        <AppText color={valueText === null ? 'placeholder' : 'ink'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
      {children}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1 },
}));
