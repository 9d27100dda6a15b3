import type { WifiDetail } from '@/domain/records/wifi-detail';
import { formatLength } from '@/domain/units/length';
import labels from '@/locales/en/labels.json';
import { joinDetails } from '@/server/closeout/format-values';
import type { CloseoutAsset } from '@/server/closeout/load-closeout';
import { drawHeading, drawTable, type Value } from '@/server/closeout/pdf/layout';
import { formatPhotoReference } from '@/server/closeout/pdf/photo-section';
import type { Pdf } from '@/server/closeout/pdf/text';
import { COLORS } from '@/server/closeout/pdf/theme';
import type { Report } from '@/server/closeout/report';

const ASSET_COLUMNS = [
  ['Equipment', 0.29],
  ['Serial', 0.27],
  ['Height', 0.21],
  ['In this job', 0.23],
] as const;
const WIFI_COLUMNS = [
  ['Device', 0.24],
  ['Network', 0.28],
  ['Signal', 0.14],
  ['Download', 0.17],
  ['Upload', 0.17],
] as const;

function describeJobActions(asset: CloseoutAsset, { assets }: Report): Value {
  const { jobActions, status, replacedById, decommissionReason } = asset;
  const replacement = assets.find(({ id }) => id === replacedById);
  const isStatusImplied = status === 'active' || jobActions.includes(status);
  return {
    text: jobActions.map((action) => labels.jobAssetAction[action]).join(', '),
    color: jobActions.includes('missing') ? COLORS.error : undefined,
    note: joinDetails([
      !isStatusImplied && `Now ${labels.assetStatus[status].toLowerCase()}`,
      replacement ? `By ${replacement.serial}` : null,
      decommissionReason,
    ]),
  };
}

function buildAssetRow(asset: CloseoutAsset, report: Report): Value[] {
  const { mountHeightM, deviceHeightM, heightMethod } = asset;
  const heights = [
    mountHeightM !== null && `Mount ${formatLength(mountHeightM, report.org.units)}`,
    deviceHeightM !== null && `Device ${formatLength(deviceHeightM, report.org.units)}`,
  ];
  return [
    {
      text: `${asset.make} ${asset.model}`,
      note: joinDetails([
        labels.assetType[asset.type],
        formatPhotoReference(report.photos, asset.id),
      ]),
    },
    { text: asset.serial, color: COLORS.ink, note: asset.mac },
    {
      text: heights.filter(Boolean).join('\n'),
      note: heightMethod && labels.heightMethod[heightMethod],
    },
    describeJobActions(asset, report),
  ];
}

function buildWifiRow(serial: string, wifi: WifiDetail): Value[] {
  return [
    { text: serial, note: wifi.mac },
    {
      text: wifi.ssid,
      color: COLORS.ink,
      note: joinDetails([`${wifi.band} GHz`, `Channel ${wifi.channel}`]),
    },
    { text: `${wifi.signalDbm} dBm` },
    { text: `${wifi.downMbps} Mbps` },
    { text: `${wifi.upMbps} Mbps` },
  ];
}

export async function drawAssetSections(pdf: Pdf, report: Report): Promise<void> {
  const wifiRows = report.assets.flatMap(({ serial, wifi }) =>
    wifi ? [buildWifiRow(serial, wifi)] : [],
  );
  if (report.assets.length > 0) {
    drawHeading(pdf, 'Assets');
    await drawTable(
      pdf,
      ASSET_COLUMNS,
      report.assets.map((asset) => buildAssetRow(asset, report)),
    );
  }
  if (wifiRows.length > 0) {
    drawHeading(pdf, 'Wi-Fi results');
    await drawTable(pdf, WIFI_COLUMNS, wifiRows);
  }
}
