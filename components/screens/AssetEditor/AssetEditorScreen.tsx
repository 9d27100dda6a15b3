import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { AssetEditor } from '@/components/screens/AssetEditor/AssetEditor';
import type { ScannedLabel } from '@/domain/labels/label';
import type { Asset } from '@/domain/records/asset';
import { useAssetLinks, type WorkContext } from '@/hooks/assets/useAssetLinks';
import { scannerRoute } from '@/hooks/capture/scannerRoute';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { useTextParams } from '@/hooks/useTextParams';
import { findAssetByLabel } from '@/services/queries/assets';

type NewAssetParams = WorkContext & ScannedLabel;
type EditorParams = NewAssetParams & { readonly id?: string; readonly replacesId?: string };

/** Each "Save and scan next" mounts a new editor, with a new record id. */
function NewAssetSequence({ jobId, ...initialFields }: NewAssetParams): ReactElement {
  const { store } = useSession();
  const [draft, setDraft] = useState<{ index: number; fields: Partial<Asset> }>({
    index: 0,
    fields: initialFields,
  });
  const { openAsset } = useAssetLinks({ jobId, siteId: draft.fields.siteId });

  async function scanNext({ siteId, type, make, model, serial }: Partial<Asset>): Promise<void> {
    Keyboard.dismiss();
    const label = await scannerRoute.open({ target: 'serial', ignoredSerial: serial });
    const knownAsset = label && (await findAssetByLabel(store.db, label));
    setDraft({
      index: draft.index + 1,
      fields: { siteId, type, make, model, ...(!knownAsset && label) },
    });
    if (knownAsset) {
      await openAsset(knownAsset.id);
    }
  }

  return (
    <AssetEditor
      key={draft.index}
      task={{ mode: 'new', asset: draft.fields }}
      jobId={jobId}
      onScanNext={scanNext}
    />
  );
}

export function AssetEditorScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const { id, replacesId, ...params } = useTextParams<EditorParams>();
  const query = useRecord('asset', id ?? replacesId);
  if (!id && !replacesId) {
    return <NewAssetSequence {...params} />;
  }
  const mode = id ? 'edit' : 'replace';
  return (
    <QueryScreen title={t(`editor.title.${mode}`)} query={query}>
      {(asset) => <AssetEditor task={{ mode, asset }} jobId={params.jobId} />}
    </QueryScreen>
  );
}
