import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Sheet } from '@/components/Overlay/Sheet';
import type { AuditAction } from '@/domain/assets/job-work';
import type { Asset } from '@/domain/records/asset';
import { useAssetLinks } from '@/hooks/assets/useAssetLinks';

type AuditOptionsSheetProps = {
  readonly asset: Asset;
  readonly jobId: string;
  readonly onMark: (action: AuditAction) => Promise<void>;
  readonly onClose: () => void;
};

export function AuditOptionsSheet({
  asset,
  jobId,
  onMark,
  onClose,
}: AuditOptionsSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const { openAsset } = useAssetLinks({ jobId });

  async function markAsset(action: AuditAction): Promise<void> {
    await onMark(action);
    onClose();
  }

  function showAsset(): Promise<void> {
    onClose();
    return openAsset(asset.id);
  }

  return (
    <Sheet title={asset.serial} onClose={onClose}>
      <RowGroup>
        <LinkRow
          variant="action"
          icon="checkmark-circle-outline"
          label={t('audit.markConfirmed')}
          onPress={() => markAsset('confirmed')}
        />
        <LinkRow
          variant="destructive"
          icon="help-circle-outline"
          label={t('audit.markMissing')}
          onPress={() => markAsset('missing')}
        />
        <LinkRow icon="cube-outline" label={t('audit.open')} onPress={showAsset} />
      </RowGroup>
    </Sheet>
  );
}
