import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/Button/Touchable';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

const MIN_BUTTON_WIDTH = 76;

const TOOLS = [
  { name: 'import', icon: 'document-attach-outline' },
  { name: 'assign', icon: 'people-outline' },
  { name: 'reassign', icon: 'swap-horizontal' },
  { name: 'export', icon: 'share-outline' },
] as const;

export function ToolButtons(): ReactElement {
  const { t } = useTranslation('office');
  const styles = useStyles();
  return (
    <WrapRow>
      {TOOLS.map(({ name, icon }) => (
        <Touchable
          key={name}
          onPress={() => router.navigate(`/office/${name}`)}
          style={styles.button}
        >
          <Icon name={icon} size={24} />
          <AppText variant="captionStrong">{t(`tools.${name}`)}</AppText>
        </Touchable>
      ))}
    </WrapRow>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: MIN_BUTTON_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
}));
