import type { IconName } from '@/constants/icon-name';
import type { FillName } from '@/constants/theme';
import type { AssetStatus, AssetType } from '@/domain/records/asset';
import type { JobStatus, JobType } from '@/domain/records/job';
import type { Severity } from '@/domain/records/violation';

// The words that go with these are in locales/*/labels.json.

export type Appearance = { readonly fill: FillName; readonly icon: IconName };

export const JOB_STATUS_APPEARANCES: Record<JobStatus, Appearance> = {
  assigned: { fill: 'slate', icon: 'clipboard' },
  in_progress: { fill: 'blue', icon: 'play' },
  submitted: { fill: 'violet', icon: 'paper-plane' },
  returned: { fill: 'amber', icon: 'arrow-undo' },
  approved: { fill: 'green', icon: 'checkmark-circle' },
  cancelled: { fill: 'grey', icon: 'close-circle' },
};

export const JOB_TYPE_ICONS: Record<JobType, IconName> = {
  cbrs_survey: 'radio-outline',
  hmno_survey: 'git-network-outline',
  wifi_install: 'wifi-outline',
  asset_audit: 'barcode-outline',
};

export const ASSET_STATUS_APPEARANCES: Record<AssetStatus, Appearance> = {
  active: { fill: 'green', icon: 'checkmark-circle' },
  replaced: { fill: 'slate', icon: 'swap-horizontal' },
  decommissioned: { fill: 'grey', icon: 'archive' },
};

export const ASSET_TYPE_ICONS: Record<AssetType, IconName> = {
  radio: 'radio-outline',
  antenna: 'cellular-outline',
  cpe: 'hardware-chip-outline',
  access_point: 'wifi-outline',
  mount: 'construct-outline',
  other: 'cube-outline',
};

export const SEVERITY_APPEARANCES: Record<Severity, Appearance> = {
  low: { fill: 'slate', icon: 'information-circle' },
  medium: { fill: 'amber', icon: 'alert-circle' },
  high: { fill: 'red', icon: 'warning' },
};
