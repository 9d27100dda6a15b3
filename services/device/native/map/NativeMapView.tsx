import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, type MapPressEvent } from 'react-native-maps';
import type { Region } from '@/domain/geo/region';
import type { MapViewProps } from '@/services/device/map';
import {
  fromLatLng,
  fromMapRegion,
  toLatLng,
  toMapRegion,
} from '@/services/device/native/map/coordinates';
import { NativeMarker } from '@/services/device/native/map/NativeMarker';
import { NativeTiles } from '@/services/device/native/map/NativeTiles';

const MOVE_DURATION_MS = 300;
const STROKE_WIDTH = 2;

export function NativeMapView({
  ref,
  initialRegion,
  baseLayer,
  tiles,
  markers,
  circles,
  lines,
  isInteractive,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  // The native map ignores a move until it is ready.
  const pendingRegionRef = useRef<Region | null>(null);
  const [isReady, setIsReady] = useState(false);

  function animateToRegion(region: Region): void {
    mapRef.current?.animateToRegion(toMapRegion(region), MOVE_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({
    moveTo(region) {
      if (isReady) animateToRegion(region);
      else pendingRegionRef.current = region;
    },
  }));

  function handleReady(): void {
    setIsReady(true);
    if (pendingRegionRef.current) animateToRegion(pendingRegionRef.current);
    pendingRegionRef.current = null;
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toMapRegion(initialRegion)}
      mapType={baseLayer === 'satellite' ? 'hybrid' : 'standard'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // A region describes only an unrotated, untilted view.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={handleReady}
      onRegionChangeComplete={(region) => onRegionChange?.(fromMapRegion(region))}
      onPress={handlePress}
      // Google Maps reports a press on a place label as this event alone.
      onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      {tiles && <NativeTiles {...tiles} />}
      {circles.map(({ key, center, radiusM, strokeColor, fillColor }) => (
        <Circle
          key={key}
          center={toLatLng(center)}
          radius={radiusM}
          strokeColor={strokeColor}
          strokeWidth={STROKE_WIDTH}
          fillColor={fillColor}
        />
      ))}
      {lines.map(({ key, points, color }) => (
        <Polyline
          key={key}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={STROKE_WIDTH}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
