import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ScanButton } from '@/components/Capture/ScanButton';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { Banner } from '@/components/Status/Banner';
import { formatAssetName } from '@/domain/assets/asset-name';
import type { EquipmentValues } from '@/domain/assets/equipment-form';
import type { ScannedLabel } from '@/domain/labels/label';
import type { Asset } from '@/domain/records/asset';
import { useApplyLabel } from '@/hooks/assets/useApplyLabel';
import { useAssetLinks, type WorkContext } from '@/hooks/assets/useAssetLinks';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { findAssetByLabel, findAssetBySerial } from '@/services/queries/assets';

export type SerialFieldProps = WorkContext & {
  /** The asset that is being edited, which may keep its own serial. */
  readonly assetId: string;
  /** A further way to go on when the serial belongs to another asset. */
  readonly renderDuplicateAction?: (duplicate: Asset) => ReactNode;
};

export function SerialField({
  assetId,
  renderDuplicateAction,
  ...context
}: SerialFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const { store } = useSession();
  const { openAsset } = useAssetLinks(context);
  const applyLabel = useApplyLabel();
  const { control, setValue } = useFormContext<EquipmentValues>();
  const serial = useWatch({ control, name: 'serial' });
  const { data: owner } = useLocalQuery({
    key: ['assetBySerial', serial],
    entities: ['asset'],
    query: (db) => findAssetBySerial(db, serial),
  });
  const ownerSite = useRecord('site', owner?.siteId).data;

  async function handleScan(label: ScannedLabel): Promise<void> {
    applyLabel(label);
    const knownAsset = await findAssetByLabel(store.db, label);
    if (knownAsset && knownAsset.id !== assetId) {
      await openAsset(knownAsset.id);
    }
  }

  return (
    <>
      <Controlled control={control} name="serial">
        {(input) => (
          <TextField
            {...input}
            isRequired
            isMono
            label={t('field.serial')}
            autoCapitalize="characters"
            onChange={(text) => {
              setValue('barcode', null);
              input.onChange(text);
            }}
            trailing={<ScanButton label={t('field.serial')} onScan={handleScan} />}
          />
        )}
      </Controlled>
      {owner && owner.id !== assetId && (
        <Banner
          tone="warning"
          title={t('duplicate.title')}
          message={[formatAssetName(owner), ownerSite?.name].filter(Boolean).join(' · ')}
        >
          <Button
            variant="secondary"
            label={t('duplicate.open')}
            onPress={() => openAsset(owner.id)}
          />
          {renderDuplicateAction?.(owner)}
        </Banner>
      )}
    </>
  );
}
