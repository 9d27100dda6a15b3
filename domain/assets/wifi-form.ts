import { z } from 'zod';
import type { AssetType } from '@/domain/records/asset';
import { wifiDetailSchema, type WifiBand, type WifiDetail } from '@/domain/records/wifi-detail';
import { fromTypedText } from '@/domain/typed-text';
import { parseDecimal } from '@/domain/units/decimal';

export const WIFI_ASSET_TYPES: readonly AssetType[] = ['cpe', 'access_point'];

export type WifiFormValues = {
  readonly mac: string;
  readonly ssid: string;
  readonly band: WifiBand | null;
  readonly channel: number | null;
  readonly signalDbm: string;
  readonly downMbps: string;
  readonly upMbps: string;
};

const { shape } = wifiDetailSchema;

export const wifiFormSchema = z.object({
  mac: shape.mac,
  ssid: shape.ssid,
  band: shape.band,
  channel: shape.channel,
  signalDbm: fromTypedText(shape.signalDbm, parseDecimal),
  downMbps: fromTypedText(shape.downMbps, parseDecimal),
  upMbps: fromTypedText(shape.upMbps, parseDecimal),
});

export function toWifiFormValues(detail: Partial<WifiDetail>): WifiFormValues {
  return {
    mac: detail.mac ?? '',
    ssid: detail.ssid ?? '',
    band: detail.band ?? null,
    channel: detail.channel ?? null,
    // Every valid signal is negative, so the user types only its digits.
    signalDbm: String(detail.signalDbm ?? '-'),
    downMbps: String(detail.downMbps ?? ''),
    upMbps: String(detail.upMbps ?? ''),
  };
}
