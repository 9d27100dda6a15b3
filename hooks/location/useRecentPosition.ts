import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { GpsFix } from '@/domain/geo/gps-fix';
import { useDevice } from '@/hooks/useDevice';
import { recentPositionStore, trackRecentPosition } from '@/services/location/recent-position';

/** Null unless a good fix is at hand. It never prompts, and runs the GPS only while focused. */
export function useRecentPosition(): GpsFix | null {
  const device = useDevice();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? trackRecentPosition(device) : undefined), [device, isFocused]);
  return useStore(recentPositionStore, ({ fix }) => fix);
}
