import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { usePermission } from '@/hooks/usePermission';

export type ArAvailability =
  'checking' | 'available' | 'unsupported' | 'cameraDenied' | 'motionDenied';

/** Asks for the camera, then for motion, and for neither on a phone without AR. */
export function useArAvailability(): ArAvailability {
  const { ar, motion } = useDevice();
  const { data: isSupported = false, isPending } = useQuery({
    queryKey: ['arSupport'],
    queryFn: async () => (await ar.isSupported()) && motion.isAvailable(),
    gcTime: 0,
  });
  const cameraStatus = usePermission('camera', isSupported);
  const motionStatus = usePermission('motion', isSupported && cameraStatus === 'granted');
  if (!isSupported) {
    return isPending ? 'checking' : 'unsupported';
  }
  if (cameraStatus === 'denied') {
    return 'cameraDenied';
  }
  if (motionStatus === 'denied') {
    return 'motionDenied';
  }
  return cameraStatus === 'granted' && motionStatus === 'granted' ? 'available' : 'checking';
}
