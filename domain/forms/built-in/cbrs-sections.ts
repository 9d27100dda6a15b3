import { defineOptions, type SectionDefinition } from '@/domain/forms/built-in/section';

export const STRUCTURE_SECTION: SectionDefinition = {
  key: 'structure',
  title: 'Structure',
  fields: [
    {
      key: 'structureType',
      label: 'Structure type',
      required: true,
      ...defineOptions({
        tower: 'Tower',
        pole: 'Pole',
        strand: 'Strand',
        rooftop: 'Rooftop',
        wall: 'Wall',
        ceiling: 'Ceiling',
      }),
    },
    { key: 'indoorDeployment', label: 'Indoors?', kind: 'bool', required: true },
    { key: 'structureHeight', label: 'Structure height', kind: 'height' },
    { key: 'antennaHeight', label: 'Antenna center height', kind: 'height', required: true },
    {
      key: 'heightType',
      label: 'Height measured from',
      hint: 'Ground level, unless you choose otherwise.',
      ...defineOptions({ AGL: 'Ground (AGL)', AMSL: 'Sea level (AMSL)' }),
    },
    {
      key: 'groundElevation',
      label: 'Ground elevation',
      kind: 'number',
      format: 'length',
      warnMin: -100,
      warnMax: 4500,
    },
    {
      key: 'verticalAccuracy',
      label: 'Vertical accuracy',
      kind: 'number',
      format: 'length',
      min: 0,
      warnMax: 30,
    },
  ],
};

export const SERVICES_SECTION: SectionDefinition = {
  key: 'services',
  title: 'Services',
  fields: [
    {
      key: 'power',
      label: 'Power source',
      required: true,
      ...defineOptions({ ac: 'AC', dc48: '−48 VDC', poe: 'PoE', plant: 'Cable plant' }),
    },
    {
      key: 'backhaul',
      label: 'Backhaul',
      required: true,
      ...defineOptions({
        fiber: 'Fiber',
        ethernet: 'Ethernet',
        docsis: 'DOCSIS',
        microwave: 'Microwave',
      }),
    },
    { key: 'cableRun', label: 'Cable run', kind: 'number', format: 'length', min: 0, warnMax: 300 },
    { key: 'grounded', label: 'Grounded?', kind: 'bool', required: true },
    { key: 'cpiName', label: 'Certified installer (CPI) name', kind: 'text' },
    { key: 'cpiId', label: 'CPI ID', kind: 'text' },
  ],
};
