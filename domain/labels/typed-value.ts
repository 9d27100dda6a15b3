import { readLabel } from '@/domain/labels';
import type { Label, ScanTarget } from '@/domain/labels/label';
import { parseMac } from '@/domain/labels/mac';

/** Text that the user typed as a `target` is one, even if it resembles another kind of value. */
export function readTypedValue(text: string, target: ScanTarget): Label {
  if (target === 'mac') {
    return { mac: parseMac(text) };
  }
  // A paste or a keyboard-wedge scanner enters a whole payload, which may hold a password.
  const label = readLabel(text, 'text');
  if (label[target] || /[:=]/.test(text)) {
    return label;
  }
  return target === 'serial' ? { serial: text.trim() } : { ssid: text };
}
