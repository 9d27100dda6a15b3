import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useOrg } from '@/hooks/useOrg';
import { useSession } from '@/hooks/useSession';

const SIGNAL_RING_RADII = [50, 100, 150];

export function ProfileBanner(): ReactElement {
  const { t } = useTranslation('labels');
  const { user } = useSession();
  const org = useOrg();
  return (
    <LinearGradient
      colors={FIXED_COLORS.bannerGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.banner}
    >
      {SIGNAL_RING_RADII.map((radius) => (
        <View
          key={radius}
          style={[styles.ring, { top: -radius, right: -radius, padding: radius }]}
        />
      ))}
      <ColorSchemeContext value="light">
        <Avatar name={user.name} size={68} />
      </ColorSchemeContext>
      <AppText variant="title" color="onFill" style={styles.text}>
        {user.name}
      </AppText>
      <AppText variant="bodyStrong" color="onFill" style={styles.text}>
        {[t(`role.${user.role}`), org?.name].filter(Boolean).join(' · ')}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    padding: SPACING.xl,
    borderRadius: RADII.banner,
  },
  ring: {
    position: 'absolute',
    borderRadius: RADII.round,
    borderWidth: 10,
    borderColor: FIXED_COLORS.highlight,
  },
  text: { textAlign: 'center' },
});
