import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  appendWrites,
  buildAddition,
  buildEdit,
  buildMove,
  buildReplacement,
  type AssetChange,
} from '@/domain/assets/asset-changes';
import {
  createAssetFormSchema,
  pickEditedFields,
  toAssetFormValues,
  type AssetFormOutput,
  type AssetFormValues,
} from '@/domain/assets/asset-form';
import type { Point } from '@/domain/geo/point';
import { buildPhotoWrites } from '@/domain/photos/pending-photo';
import type { Asset } from '@/domain/records/asset';
import type { Site } from '@/domain/records/site';
import { useOnSitePosition } from '@/hooks/assets/useOnSitePosition';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import type { SchemaForm } from '@/hooks/forms/useSchemaForm';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { saveAssetChange } from '@/services/assets/save-asset-change';
import { showSuccessToast } from '@/store/toasts';

export type EditorTask =
  | { readonly mode: 'new'; readonly asset: Partial<Asset> }
  | { readonly mode: 'edit' | 'replace'; readonly asset: Asset };

type AssetEditor = {
  readonly form: SchemaForm<AssetFormValues, AssetFormOutput>;
  readonly assetId: string;
  readonly site: Site | null;
  /** The geotag of a new asset whose position the user does not set. */
  readonly defaultPosition: Point | null;
  /** `spare` is an already registered asset that serves as the replacement. */
  readonly saveAsset: (output: AssetFormOutput, spare?: Asset) => Promise<void>;
};

function getInitialFields({ mode, asset }: EditorTask): Partial<Asset> {
  const { siteId, type, make, model, mountHeightM, heightMethod, lat, lng } = asset;
  return mode === 'replace'
    ? { siteId, type, make, model, mountHeightM, heightMethod, lat, lng }
    : asset;
}

export function useAssetEditor(task: EditorTask, jobId?: string): AssetEditor {
  const { t } = useTranslation('assets');
  const { store } = useSession();
  const units = useUnits();
  const [assetId] = useState(() => (task.mode === 'edit' ? task.asset.id : store.createId()));
  const [defaultValues] = useState(() => toAssetFormValues(getInitialFields(task), units));
  const form = useEditorForm({ schema: createAssetFormSchema(units), defaultValues });
  const site = useRecord('site', useWatch({ control: form.control, name: 'siteId' })).data ?? null;
  const defaultPosition = useOnSitePosition(task.mode === 'edit' ? null : site);

  function buildChange({ fields }: AssetFormOutput, spare?: Asset): AssetChange {
    if (task.mode === 'edit') {
      return buildEdit(task.asset, pickEditedFields(fields, defaultValues, form.getValues()));
    }
    const newFields = { ...defaultPosition, ...fields };
    const arrival = spare
      ? buildMove(spare, fields.siteId, {
          ...newFields,
          mac: fields.mac ?? spare.mac,
          barcode: spare.barcode,
        })
      : buildAddition(assetId, newFields);
    return task.mode === 'replace'
      ? buildReplacement(task.asset, spare?.id ?? assetId, arrival)
      : arrival;
  }

  async function saveAsset(output: AssetFormOutput, spare?: Asset): Promise<void> {
    const photoWrites = buildPhotoWrites(
      { parentType: 'asset', parentId: spare?.id ?? assetId },
      output.photos,
    );
    await saveAssetChange(store, appendWrites(buildChange(output, spare), photoWrites), jobId);
    showSuccessToast(t('editor.saved'));
  }

  return { form, assetId, site, defaultPosition, saveAsset };
}
