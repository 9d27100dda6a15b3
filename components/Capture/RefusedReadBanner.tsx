import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import type { ScanTarget } from '@/domain/labels/label';
import type { RefusedRead } from '@/hooks/capture/useLabelReader';

type RefusedReadBannerProps = RefusedRead & {
  readonly target: ScanTarget;
  readonly onOverrule: (barcode: string) => unknown;
};

export function RefusedReadBanner({
  reason,
  barcode,
  target,
  onOverrule,
}: RefusedReadBannerProps): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <Banner
      tone="warning"
      title={t(`scan.refused.${target === 'serial' ? reason : target}`)}
      message={t('scan.tryAnother')}
    >
      {target === 'serial' && !!barcode && (
        <>
          <AppText variant="mono" numberOfLines={1} style={styles.barcode}>
            {barcode}
          </AppText>
          <Button
            variant="secondary"
            label={t('scan.overrule')}
            onPress={() => onOverrule(barcode)}
          />
        </>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ barcode: { textAlign: 'center' } });
