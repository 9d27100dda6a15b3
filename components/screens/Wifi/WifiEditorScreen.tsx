import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { WifiFields } from '@/components/screens/Wifi/WifiFields';
import { buildWifiEdit } from '@/domain/assets/asset-changes';
import { toWifiFormValues, wifiFormSchema } from '@/domain/assets/wifi-form';
import type { Asset } from '@/domain/records/asset';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { saveAssetChange } from '@/services/assets/save-asset-change';
import { showSuccessToast } from '@/store/toasts';

type WifiEditorProps = {
  readonly asset: Asset;
  readonly wifiDetail: WifiDetail | null;
  readonly jobId?: string;
};

function WifiEditor({ asset, wifiDetail, jobId }: WifiEditorProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const [initialDetail] = useState(wifiDetail);
  const form = useEditorForm({
    schema: wifiFormSchema,
    defaultValues: toWifiFormValues(initialDetail ?? { mac: asset.mac ?? '' }),
  });

  function saveDetail(): Promise<boolean> {
    return form.submitForm(async (fields) => {
      await saveAssetChange(store, buildWifiEdit(asset, initialDetail, fields), jobId);
      showSuccessToast(t('wifi.saved'));
      goBack();
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={t('wifi.title')}
        subtitle={asset.serial}
        footer={<Button label={t('common:save')} onPress={saveDetail} />}
      >
        <WifiFields />
      </ScrollScreen>
    </FormProvider>
  );
}

export function WifiEditorScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const { id, jobId } = useLocalSearchParams<{ id: string; jobId?: string }>();
  const assetQuery = useRecord('asset', id);
  const { data: wifiDetail } = useRecord('wifiDetail', id);
  return (
    <QueryScreen title={t('wifi.title')} query={assetQuery}>
      {(asset) =>
        wifiDetail !== undefined && (
          <WifiEditor asset={asset} wifiDetail={wifiDetail} jobId={jobId} />
        )
      }
    </QueryScreen>
  );
}
