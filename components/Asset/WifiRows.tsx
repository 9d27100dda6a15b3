import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { SIGNAL_QUALITY_COLORS } from '@/constants/asset-appearances';
import { getSignalQuality } from '@/domain/assets/signal-quality';
import type { WifiDetail } from '@/domain/records/wifi-detail';

type WifiRowsProps = {
  readonly wifiDetail: WifiDetail;
  readonly firstRow?: ReactNode;
  readonly lastRow?: ReactNode;
};

export function WifiRows({ wifiDetail, firstRow, lastRow }: WifiRowsProps): ReactElement {
  const { t } = useTranslation('assets');
  const { ssid, mac, band, channel, signalDbm, downMbps, upMbps } = wifiDetail;
  const quality = getSignalQuality(signalDbm);
  return (
    <RowGroup>
      {firstRow}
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
      {lastRow}
    </RowGroup>
  );
}
