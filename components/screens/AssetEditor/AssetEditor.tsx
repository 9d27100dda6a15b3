import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EquipmentFields } from '@/components/Asset/EquipmentFields';
import { ScannableMacField } from '@/components/Asset/ScannableMacField';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { Controlled } from '@/components/Input/Controlled';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PendingPhotosField } from '@/components/Photo/PendingPhotosField';
import { AssetHeightField } from '@/components/screens/AssetEditor/AssetHeightField';
import { AssetPositionField } from '@/components/screens/AssetEditor/AssetPositionField';
import { NearestSiteField } from '@/components/screens/AssetEditor/NearestSiteField';
import { Banner } from '@/components/Status/Banner';
import { HEIGHT_FIELDS } from '@/domain/assets/asset-form';
import { ASSET_TYPES, type Asset } from '@/domain/records/asset';
import { useAssetEditor, type EditorTask } from '@/hooks/assets/useAssetEditor';
import { useGoBack } from '@/hooks/useGoBack';

type AfterSave = (savedFields: Partial<Asset>) => void | Promise<void>;

type AssetEditorProps = {
  readonly task: EditorTask;
  readonly jobId?: string;
  readonly onScanNext?: AfterSave;
};

export function AssetEditor({ task, jobId, onScanNext }: AssetEditorProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const goBack = useGoBack();
  const { form, assetId, site, defaultPosition, saveAsset } = useAssetEditor(task, jobId);

  function submitAsset(afterSave: AfterSave, spare?: Asset): Promise<boolean> {
    return form.submitForm(async (output) => {
      await saveAsset(output, spare);
      await afterSave(output.fields);
    });
  }

  function submitSpare(spare: Asset): Promise<boolean> {
    for (const field of ['type', 'make', 'model', 'serial'] as const) {
      form.setValue(field, spare[field]);
    }
    return submitAsset(goBack, spare);
  }

  const isSpare = ({ id, status }: Asset): boolean =>
    task.mode === 'replace' && id !== task.asset.id && status !== 'decommissioned';

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={t(`editor.title.${task.mode}`)}
        subtitle={site?.name}
        footer={
          <ButtonRow>
            {onScanNext && (
              <Button
                variant="secondary"
                label={t('editor.saveAndScan')}
                onPress={() => submitAsset(onScanNext)}
              />
            )}
            <Button label={t('common:save')} onPress={() => submitAsset(goBack)} />
          </ButtonRow>
        }
      >
        {task.mode === 'replace' && (
          <Banner
            tone="info"
            icon="swap-horizontal"
            title={t('editor.replacing.title', { serial: task.asset.serial })}
            message={t('editor.replacing.message')}
          />
        )}
        {!task.asset.siteId && (
          <Card>
            <NearestSiteField />
          </Card>
        )}
        <Section title={t('section.equipment')}>
          <Card>
            <EquipmentFields
              types={ASSET_TYPES}
              assetId={assetId}
              siteId={site?.id}
              jobId={jobId}
              renderDuplicateAction={(duplicate) =>
                isSpare(duplicate) && (
                  <Button
                    variant="secondary"
                    label={t('duplicate.useAsReplacement')}
                    onPress={() => submitSpare(duplicate)}
                  />
                )
              }
            />
            <ScannableMacField />
          </Card>
        </Section>
        <Section title={t('section.location')}>
          <Card>
            {HEIGHT_FIELDS.map((name) => (
              <AssetHeightField key={name} name={name} />
            ))}
            <Controlled control={form.control} name="position">
              {({ value, onChange }) => (
                <AssetPositionField
                  value={value}
                  onChange={onChange}
                  site={site}
                  defaultPosition={defaultPosition}
                />
              )}
            </Controlled>
          </Card>
        </Section>
        <Card>
          <Controlled control={form.control} name="photos">
            {(input) => (
              <PendingPhotosField
                {...input}
                label={t(task.mode === 'edit' ? 'editor.addPhotos' : 'field.photos')}
                category="equipment"
              />
            )}
          </Controlled>
        </Card>
      </ScrollScreen>
    </FormProvider>
  );
}
