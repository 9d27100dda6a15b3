import { defineOptions, type SectionDefinition } from '@/domain/forms/built-in/section';

export const MOUNT_SECTION: SectionDefinition = {
  key: 'mount',
  title: 'Mount',
  fields: [
    {
      key: 'mountType',
      label: 'Mount type',
      required: true,
      ...defineOptions({
        strand: 'Strand',
        pole: 'Pole',
        rooftop: 'Rooftop',
        mdu: 'Apartments (MDU)',
        smb: 'Business (SMB)',
      }),
    },
    {
      key: 'indoorDeployment',
      label: 'Indoors?',
      kind: 'bool',
      required: true,
      showWhen: { key: 'mountType', anyOf: ['mdu', 'smb'] },
    },
    { key: 'antennaHeight', label: 'Radio height', kind: 'height', required: true },
  ],
};

export const PLANT_SECTION: SectionDefinition = {
  key: 'plant',
  title: 'Cable plant',
  fields: [
    { key: 'nodeId', label: 'Node ID', kind: 'text', required: true },
    {
      key: 'tapValue',
      label: 'Tap value',
      kind: 'number',
      unit: 'dB',
      min: 0,
      warnMin: 4,
      warnMax: 32,
    },
    { key: 'sparePorts', label: 'Spare ports', kind: 'number', integer: true, min: 0, warnMax: 8 },
    { key: 'powerPassing', label: 'Power passing?', kind: 'bool' },
    { key: 'supplyId', label: 'Power supply ID', kind: 'text' },
    { key: 'plantVoltage', label: 'Voltage', kind: 'number', unit: 'VAC', min: 0, warnMax: 100 },
    { key: 'supplyLoad', label: 'Supply load', kind: 'number', unit: 'A', min: 0, warnMax: 25 },
    {
      key: 'receiveLevel',
      label: 'Receive level',
      hint: 'Target: −15 to +15 dBmV.',
      kind: 'number',
      unit: 'dBmV',
      warnMin: -30,
      warnMax: 30,
    },
    {
      key: 'transmitLevel',
      label: 'Transmit level',
      hint: 'Target: 35 to 50 dBmV.',
      kind: 'number',
      unit: 'dBmV',
      warnMin: 8,
      warnMax: 65,
    },
    {
      key: 'mer',
      label: 'Signal quality (MER)',
      hint: '256-QAM needs 31 dB or more.',
      kind: 'number',
      unit: 'dB',
      min: 0,
      warnMin: 15,
      warnMax: 50,
    },
    { key: 'modemMac', label: 'Modem MAC', kind: 'text', format: 'mac' },
  ],
};

export const BUILDING_SECTION: SectionDefinition = {
  key: 'building',
  title: 'Building',
  showWhen: { key: 'mountType', anyOf: ['rooftop', 'mdu', 'smb'] },
  fields: [
    {
      key: 'floorCount',
      label: 'Floors',
      kind: 'number',
      integer: true,
      min: 0,
      warnMin: 1,
      warnMax: 100,
    },
    { key: 'roofType', label: 'Roof type', kind: 'text' },
    { key: 'parapetHeight', label: 'Parapet height', kind: 'height' },
    {
      key: 'fixing',
      label: 'Fixing',
      ...defineOptions({ ballast: 'Ballast', wall: 'Wall', parapet: 'Parapet' }),
    },
    { key: 'landlordConsent', label: 'Landlord consent?', kind: 'bool' },
  ],
};
