import type { ScannedLabel, ScanTarget } from '@/domain/labels/label';
import { createToolRoute } from '@/hooks/createToolRoute';

type ScannerInput = {
  /** The scanner stays open until it reads a label that has this value. */
  readonly target: ScanTarget;
  /** The serial that was just saved, whose label is probably still in view. */
  readonly ignoredSerial?: string;
};

export const scannerRoute = createToolRoute<ScannerInput, ScannedLabel>('/tools/scan');
