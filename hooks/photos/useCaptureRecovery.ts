import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { recoverInterruptedCapture } from '@/services/photos/capture-target';

/**
 * If the system ended the app while the camera or the gallery was open, saves the chosen images
 * and reopens a survey at their field. Mount it once for a session.
 */
export function useCaptureRecovery(): void {
  const router = useRouter();
  const { gallery } = useDevice();
  const { store, photos } = useSession();
  const { runAction } = useAction(async () => {
    const parent = await recoverInterruptedCapture(store.db, photos, gallery);
    if (parent?.parentType === 'survey') {
      router.navigate(`/survey/${parent.parentId}?answerKey=${parent.fieldKey}`);
    }
  });
  const recoverCapture = useEffectEvent(runAction);
  useEffect(() => recoverCapture(), []);
}
