import type { ReactElement } from 'react';
import { AssetRow } from '@/components/Asset/AssetRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { useRecord } from '@/hooks/useRecord';

type LinkedAssetSectionProps = {
  readonly title: string;
  readonly assetId: string | null;
  readonly jobId?: string;
};

export function LinkedAssetSection({
  title,
  assetId,
  jobId,
}: LinkedAssetSectionProps): ReactElement | null {
  const asset = useRecord('asset', assetId).data;
  if (!asset) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        <AssetRow asset={asset} jobId={jobId} />
      </RowGroup>
    </Section>
  );
}
