import { defineOptions, type SectionDefinition } from '@/domain/forms/built-in/section';

// `min`, `max` and `maxBytes` are the limits of the WInnForum SAS protocol.
// `warnMin` and `warnMax` are plausibility limits.

const IS_CATEGORY_B = { key: 'cbsdCategory', anyOf: ['B'] };
const REGISTRATION_HINT = 'Needed for SAS registration once the radio is known.';

export const RADIO_SECTION: SectionDefinition = {
  key: 'radio',
  title: 'Radio',
  fields: [
    {
      key: 'cbsdCategory',
      label: 'CBSD category',
      required: true,
      ...defineOptions({ A: 'Category A', B: 'Category B' }),
    },
    {
      key: 'radioTechnology',
      label: 'Technology',
      required: true,
      ...defineOptions({ E_UTRA: 'LTE', NR: '5G NR', other: 'Other' }),
    },
    { key: 'radioMake', label: 'Radio make', kind: 'text' },
    { key: 'radioModel', label: 'Radio model', kind: 'text' },
    { key: 'fccId', label: 'FCC ID', kind: 'text', maxBytes: 20, hint: REGISTRATION_HINT },
    {
      key: 'cbsdSerialNumber',
      label: 'Radio serial',
      kind: 'barcode',
      maxBytes: 64,
      hint: REGISTRATION_HINT,
    },
    { key: 'callSign', label: 'Call sign', kind: 'text' },
    {
      key: 'eirpCapability',
      label: 'Maximum EIRP',
      kind: 'number',
      unit: 'dBm/10 MHz',
      min: -127,
      max: 47,
    },
  ],
};

export const ANTENNA_SECTION: SectionDefinition = {
  key: 'antenna',
  title: 'Antennas',
  repeatLabel: 'Sector',
  fields: [
    {
      key: 'antennaGain',
      label: 'Antenna gain',
      kind: 'number',
      required: true,
      unit: 'dBi',
      min: -127,
      max: 128,
      warnMin: -10,
      warnMax: 30,
    },
    { key: 'antennaModel', label: 'Antenna model', kind: 'text', maxBytes: 128 },
    {
      key: 'antennaAzimuth',
      label: 'Azimuth',
      hint: 'Clockwise from true north.',
      kind: 'number',
      unit: '°',
      min: 0,
      max: 359,
      sensor: 'azimuth',
      requiredWhen: IS_CATEGORY_B,
    },
    {
      key: 'antennaDowntilt',
      label: 'Downtilt',
      hint: 'Positive points down.',
      kind: 'number',
      unit: '°',
      min: -90,
      max: 90,
      sensor: 'downtilt',
      requiredWhen: IS_CATEGORY_B,
    },
    {
      key: 'antennaBeamwidth',
      label: 'Beamwidth',
      hint: '360 is omnidirectional.',
      kind: 'number',
      unit: '°',
      min: 0,
      max: 360,
      requiredWhen: IS_CATEGORY_B,
    },
    {
      key: 'sectorSerialNumber',
      label: 'Sector serial',
      hint: 'Only if this sector registers under a serial of its own.',
      kind: 'barcode',
      maxBytes: 64,
    },
  ],
};

export const SURROUNDINGS_SECTION: SectionDefinition = {
  key: 'surroundings',
  title: 'Surroundings',
  fields: [
    {
      key: 'lineOfSight',
      label: 'Line of sight',
      required: true,
      ...defineOptions({ clear: 'Clear', partial: 'Partial', blocked: 'Blocked' }),
    },
    { key: 'gpsSkyView', label: 'Clear sky view for GPS?', kind: 'bool' },
    { key: 'nearbyAntennas', label: 'Nearby antennas', kind: 'text' },
    {
      key: 'rsrp',
      label: 'Received signal (RSRP)',
      kind: 'number',
      unit: 'dBm',
      warnMin: -140,
      warnMax: -44,
    },
  ],
};
