import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

const CORNERS_PATH =
  'M4 44V20Q4 4 20 4H44M216 4H240Q256 4 256 20V44M256 136V160Q256 176 240 176H216M44 176H20Q4 176 4 160V136';

export function ScanReticle(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="76%" height="46%" viewBox="0 0 260 180" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.scrim} strokeWidth={7} />
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.white} strokeWidth={5} />
        <Path d="M28 90H232" stroke={colors.icon} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
