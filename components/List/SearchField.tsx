import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { Icon } from '@/components/Text/Icon';
import { FONTS, MAX_FONT_SCALES, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useColors } from '@/hooks/theme/useColors';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
};

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
