import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { LabelScanner } from '@/components/Capture/LabelScanner';
import { Screen } from '@/components/Layout/Screen';
import { useOpenScannedAsset } from '@/hooks/assets/useOpenScannedAsset';

export function ScanTabScreen(): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const router = useRouter();
  const openScannedAsset = useOpenScannedAsset({});
  return (
    <Screen
      isTab
      title={t('common:tabs.scan')}
      actions={
        <Button
          variant="link"
          icon="search"
          label={t('search.title')}
          onPress={() => router.navigate('/asset/search')}
          style={styles.search}
        />
      }
    >
      <LabelScanner onLabel={openScannedAsset} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flexShrink: 1 } });
