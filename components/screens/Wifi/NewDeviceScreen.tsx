import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EquipmentFields } from '@/components/Asset/EquipmentFields';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { WifiFields } from '@/components/screens/Wifi/WifiFields';
import { appendWrites, buildAddition } from '@/domain/assets/asset-changes';
import { equipmentSchema, toEquipmentValues } from '@/domain/assets/equipment-form';
import { WIFI_ASSET_TYPES, toWifiFormValues, wifiFormSchema } from '@/domain/assets/wifi-form';
import type { Job } from '@/domain/records/job';
import { buildCreate } from '@/domain/sync/write';
import { useOnSitePosition } from '@/hooks/assets/useOnSitePosition';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { saveAssetChange } from '@/services/assets/save-asset-change';
import { showSuccessToast } from '@/store/toasts';

const deviceSchema = equipmentSchema.extend(wifiFormSchema.shape);

function NewDeviceEditor({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const { siteId } = job;
  const site = useRecord('site', siteId).data ?? null;
  const position = useOnSitePosition(site);
  const [assetId] = useState(store.createId);
  const form = useEditorForm({
    schema: deviceSchema,
    defaultValues: { ...toEquipmentValues({ type: 'cpe' }), ...toWifiFormValues({}) },
  });

  function saveDevice(): Promise<boolean> {
    return form.submitForm(async ({ type, make, model, serial, barcode, ...wifiFields }) => {
      const fields = {
        siteId,
        type,
        make,
        model,
        serial,
        barcode,
        mac: wifiFields.mac,
        ...position,
      };
      const wifiWrite = buildCreate('wifiDetail', assetId, wifiFields);
      await saveAssetChange(
        store,
        appendWrites(buildAddition(assetId, fields), [wifiWrite]),
        job.id,
      );
      showSuccessToast(t('install.deviceSaved'));
      goBack();
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={t('install.newDevice')}
        subtitle={site?.name}
        footer={<Button label={t('common:save')} onPress={saveDevice} />}
      >
        <Section title={t('section.equipment')}>
          <Card>
            <EquipmentFields
              types={WIFI_ASSET_TYPES}
              assetId={assetId}
              siteId={siteId}
              jobId={job.id}
            />
          </Card>
        </Section>
        <WifiFields />
      </ScrollScreen>
    </FormProvider>
  );
}

export function NewDeviceScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('install.newDevice')} query={useRecord('job', id)}>
      {(job) => <NewDeviceEditor job={job} />}
    </QueryScreen>
  );
}
