import type { Appearance } from '@/constants/appearances';
import type { AuditResult } from '@/domain/assets/job-work';
import type { SignalQuality } from '@/domain/assets/signal-quality';
import type { ColorName } from '@/constants/theme';
import type { JobAssetAction } from '@/domain/records/job-asset';

export const JOB_ASSET_ACTION_APPEARANCES: Record<JobAssetAction, Appearance> = {
  added: { fill: 'blue', icon: 'add-circle' },
  edited: { fill: 'teal', icon: 'create' },
  replaced: { fill: 'slate', icon: 'swap-horizontal' },
  decommissioned: { fill: 'grey', icon: 'archive' },
  confirmed: { fill: 'green', icon: 'checkmark-circle' },
  missing: { fill: 'red', icon: 'help-circle' },
};

export const AUDIT_RESULT_APPEARANCES: Record<AuditResult, Appearance> = {
  confirmed: JOB_ASSET_ACTION_APPEARANCES.confirmed,
  missing: JOB_ASSET_ACTION_APPEARANCES.missing,
  new: JOB_ASSET_ACTION_APPEARANCES.added,
};

export const SIGNAL_QUALITY_COLORS: Record<SignalQuality, ColorName> = {
  strong: 'success',
  good: 'success',
  weak: 'warning',
  unreliable: 'error',
  unusable: 'error',
};
