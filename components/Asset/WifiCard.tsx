import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { SIGNAL_QUALITY_COLORS } from '@/constants/asset-appearances';
import { getSignalQuality } from '@/domain/assets/signal-quality';
import type { WifiDetail } from '@/domain/records/wifi-detail';

type WifiCardProps = {
  readonly assetId: string;
  readonly wifiDetail: WifiDetail | null;
  readonly jobId?: string;
  readonly isEditable?: boolean;
  /** A row above the details. */
  readonly children?: ReactNode;
};

function WifiRows({ wifiDetail }: { readonly wifiDetail: WifiDetail }): ReactElement {
  const { t } = useTranslation('assets');
  const { ssid, mac, band, channel, signalDbm, downMbps, upMbps } = wifiDetail;
  const quality = getSignalQuality(signalDbm);
  return (
    <RowGroup>
      <ValueRow label={t('wifi.ssid')} value={ssid} />
      <ValueRow isMono label={t('field.mac')} value={mac} />
      <ValueRow label={t('wifi.channel')} value={`${channel} · ${band} GHz`} />
      <ValueRow
        label={t('wifi.signal')}
        value={`${signalDbm} dBm · ${t(`wifi.quality.${quality}`)}`}
        valueColor={SIGNAL_QUALITY_COLORS[quality]}
      />
      <ValueRow label={t('wifi.download')} value={`${downMbps} Mbps`} />
      <ValueRow label={t('wifi.upload')} value={`${upMbps} Mbps`} />
    </RowGroup>
  );
}

export function WifiCard({
  assetId,
  wifiDetail,
  jobId,
  isEditable,
  children,
}: WifiCardProps): ReactElement {
  const { t } = useTranslation('assets');
  const router = useRouter();
  return (
    <RowGroup>
      {children}
      {wifiDetail && <WifiRows wifiDetail={wifiDetail} />}
      {isEditable && (
        <LinkRow
          variant="action"
          icon={wifiDetail ? 'create-outline' : 'add'}
          label={t(wifiDetail ? 'wifi.edit' : 'wifi.add')}
          onPress={() =>
            router.navigate({ pathname: '/asset/wifi', params: { id: assetId, jobId } })
          }
        />
      )}
    </RowGroup>
  );
}
