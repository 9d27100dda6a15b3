import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/Button/Touchable';
import { TextField, type TextFieldProps } from '@/components/Input/TextField';
import { AppText } from '@/components/Text/AppText';
import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { toggleSign } from '@/utils/toggle-sign';

type NumberFieldProps = TextFieldProps & {
  /** Adds a sign key, because many keypads have no minus. */
  readonly isSigned?: boolean;
};

/** Holds the text as typed. The form parses it with `parseDecimal`. */
export function NumberField({ isSigned, ...props }: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signKey = (
    <Touchable
      aria-label={t('changeSign', { label: props.label })}
      onPress={() => props.onChange(toggleSign(props.value))}
      style={styles.signKey}
    >
      <AppText variant="title" color="accent" allowFontScaling={false}>
        ±
      </AppText>
    </Touchable>
  );
  return (
    <TextField
      keyboardType="decimal-pad"
      autoCorrect={false}
      leading={isSigned && signKey}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  signKey: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.accentTint,
  },
}));
