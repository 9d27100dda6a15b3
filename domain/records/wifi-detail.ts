import { z } from 'zod';
import {
  baseRecordSchema,
  getByteLength,
  idSchema,
  macSchema,
  textSchema,
} from '@/domain/records/fields';

export const WIFI_BANDS = ['2.4', '5', '6'] as const;
export type WifiBand = (typeof WIFI_BANDS)[number];

const MAX_SSID_BYTES = 32;

function listChannels(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** The primary 20 MHz channels of each band. */
export const WIFI_CHANNELS: Record<WifiBand, readonly number[]> = {
  '2.4': listChannels(1, 14, 1),
  '5': [...listChannels(36, 64, 4), ...listChannels(100, 144, 4), ...listChannels(149, 177, 4)],
  '6': [1, 2, ...listChannels(5, 233, 4)],
};

const speedSchema = z.number().min(0).max(100_000);

/** A Wi-Fi detail has the id of its asset. */
export const wifiDetailSchema = baseRecordSchema.extend({
  assetId: idSchema,
  ssid: textSchema.min(1).refine((ssid) => getByteLength(ssid) <= MAX_SSID_BYTES, {
    error: 'too_many_bytes',
    params: { max: MAX_SSID_BYTES },
  }),
  band: z.enum(WIFI_BANDS),
  channel: z.int(),
  mac: macSchema,
  signalDbm: z.int().min(-100).max(-20),
  downMbps: speedSchema,
  upMbps: speedSchema,
});
export type WifiDetail = z.infer<typeof wifiDetailSchema>;
