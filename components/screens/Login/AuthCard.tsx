import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/Text/AppText';
import { LOGO_PATHS, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '@/constants/logo';
import { FIXED_COLORS, PALETTES, RADII, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

type AuthCardProps = {
  readonly title: string;
  readonly subtitle: string;
  readonly children: ReactNode;
};

/** The frame of the signed-out screens, which are dark in both schemes. */
export function AuthCard({ title, subtitle, children }: AuthCardProps): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <LinearGradient colors={FIXED_COLORS.signInGradient} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
              <View style={styles.card}>
                <View style={styles.header}>
                  <Svg
                    aria-hidden
                    width={72}
                    height={72}
                    viewBox={LOGO_VIEW_BOX}
                    fill="none"
                    stroke={PALETTES.dark.icon}
                    strokeWidth={LOGO_STROKE_WIDTH}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  >
                    {LOGO_PATHS.map((path) => (
                      <Path key={path} d={path} />
                    ))}
                  </Svg>
                  <AppText role="heading" variant="display" style={styles.centered}>
                    {title}
                  </AppText>
                  <AppText color="secondary" style={styles.centered}>
                    {subtitle}
                  </AppText>
                </View>
                {children}
              </View>
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 448,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.darkSurface,
  },
  header: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
  centered: { textAlign: 'center' },
});
