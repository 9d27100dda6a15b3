import type { Problem } from '@/domain/problems';
import { WIFI_CHANNELS, type WifiBand } from '@/domain/records/wifi-detail';
import { assertNotDecommissioned } from '@/domain/rules/asset';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule } from '@/domain/rules/rule';
import { assertNoProblems } from '@/domain/rules/rule-error';

function validateChannel(band: WifiBand, channel: number): Problem[] {
  return WIFI_CHANNELS[band].includes(channel)
    ? []
    : [{ code: 'invalid_channel', field: 'channel', params: { band, channel } }];
}

export const wifiDetailRule: Rule<'wifiDetail'> = {
  isAllowed: () => true,
  mutableFields: ['ssid', 'band', 'channel', 'mac', 'signalDbm', 'downMbps', 'upMbps'],
  getDefaults: ({ item }) => ({ assetId: item.entityId }),
  apply(request, next) {
    assertNotDecommissioned(requireRecord(request, 'asset', next.assetId, 'assetId'));
    assertNoProblems(validateChannel(next.band, next.channel));
    return next;
  },
  listLookups: (fields) => buildIdLookup('asset', 'id', fields.id),
};
