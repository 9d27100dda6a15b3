import type { Appearance } from '@/constants/appearances';
import type { UploadState } from '@/services/database/local-tables';

export const UPLOAD_APPEARANCES: Record<UploadState, Appearance> = {
  pending: { fill: 'slate', icon: 'cloud-upload' },
  uploaded: { fill: 'green', icon: 'cloud-done' },
  failed: { fill: 'red', icon: 'alert-circle' },
};
