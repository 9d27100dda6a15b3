import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { explainMissingSerial, findStorableText, readLabel } from '@/domain/labels';
import type { MissingSerialReason, ScannedLabel } from '@/domain/labels/label';
import { useErrorText } from '@/hooks/useErrorText';
import type { BarcodeRead } from '@/services/device/camera';
import { showErrorToast } from '@/store/toasts';
import { createRepeatFilter } from '@/utils/repeat-filter';

/** A barcode counts as a new read after it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 2500;

/** After `finished` nothing more is read. After `refused` the user is told what the label lacks. */
type ScanOutcome = 'finished' | 'accepted' | 'refused' | 'ignored';
export type LabelHandler = (label: ScannedLabel) => ScanOutcome | Promise<ScanOutcome>;

export type RefusedRead = { readonly reason: MissingSerialReason; readonly barcode?: string };

type LabelReader = {
  readonly refusedRead: RefusedRead | null;
  /** For the camera, which reports a barcode on every frame. */
  readonly handleFrame: (read: BarcodeRead) => void;
  readonly submitLabel: (label: ScannedLabel) => Promise<ScanOutcome>;
};

export function useLabelReader(onLabel: LabelHandler): LabelReader {
  const { describeError } = useErrorText();
  const [refusedRead, setRefusedRead] = useState<RefusedRead | null>(null);
  const [isNewRead] = useState(() => createRepeatFilter(REPEAT_TIMEOUT_MS));
  const isLockedRef = useRef(false);

  async function submitLabel(
    label: ScannedLabel,
    reason: MissingSerialReason = 'otherData',
  ): Promise<ScanOutcome> {
    if (isLockedRef.current) {
      return 'ignored';
    }
    isLockedRef.current = true;
    let outcome: ScanOutcome = 'ignored';
    try {
      outcome = await onLabel(label);
    } catch (error) {
      showErrorToast(describeError(error));
    }
    isLockedRef.current = outcome === 'finished';
    if (outcome !== 'ignored') {
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(outcome === 'refused' ? Warning : Success);
      setRefusedRead(outcome === 'refused' ? { reason, barcode: label.barcode } : null);
    }
    return outcome;
  }

  function handleFrame({ payload, format }: BarcodeRead): void {
    if (!isLockedRef.current && isNewRead(payload, performance.now())) {
      const barcode = findStorableText(payload, format);
      const label = { ...readLabel(payload, format), ...(barcode && { barcode }) };
      void submitLabel(label, explainMissingSerial(payload, format));
    }
  }

  return { refusedRead, handleFrame, submitLabel };
}
