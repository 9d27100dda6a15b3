import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { Appearance } from '@/constants/appearances';
import { FILLS, FIXED_COLORS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { MapLayer } from '@/domain/map/map-pin';

const MAX_SHOWN_EXTRA_COUNT = 99;

export type PinSymbolProps = Appearance & {
  /** Decides the shape, so that layers differ by more than colour. */
  readonly layer: MapLayer;
  /** The number of other pins that this one stands for. */
  readonly extraCount?: number;
  readonly isSelected?: boolean;
};

// A native marker is drawn once, so its colours do not follow the colour scheme.
export function PinSymbol({
  layer,
  fill,
  icon,
  extraCount = 0,
  isSelected,
}: PinSymbolProps): ReactElement {
  const fillStyle = { backgroundColor: FILLS[fill] };
  return (
    <View aria-hidden style={styles.frame}>
      {isSelected && <View style={[styles.halo, fillStyle]} />}
      <View style={[styles.shape, styles[layer], fillStyle]} />
      <View>
        <Icon name={icon} size={layer === 'site' ? 17 : 15} color="onFill" />
      </View>
      {extraCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tag" allowFontScaling={false} style={styles.count}>
            +{Math.min(extraCount, MAX_SHOWN_EXTRA_COUNT)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', inset: 0, borderRadius: RADII.round, opacity: 0.45 },
  shape: { position: 'absolute', borderWidth: 2, borderColor: FIXED_COLORS.white },
  site: { width: 36, height: 36, borderRadius: RADII.round },
  candidate: { width: 28, height: 28, borderRadius: RADII.round },
  asset: { width: 28, height: 28, borderRadius: RADII.pill },
  violation: { width: 26, height: 26, borderRadius: SPACING.xs, transform: [{ rotate: '45deg' }] },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.white,
  },
  count: { fontSize: 11, lineHeight: 14, color: FILLS.slate },
});
