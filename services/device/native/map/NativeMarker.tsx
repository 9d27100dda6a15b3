import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '@/services/device/map';
import { toLatLng } from '@/services/device/native/map/coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 500;

export function NativeMarker({ marker }: { readonly marker: MapMarker }): ReactElement {
  const { point, accessibilityLabel, content, sizePx, zIndex, onPress } = marker;

  // A tracked marker is redrawn continuously, so tracking ends once its content has rendered.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={[styles.content, { width: sizePx, height: sizePx }]}>
        {content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
