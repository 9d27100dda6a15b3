import { defineOptions, type SectionDefinition } from '@/domain/forms/built-in/section';

const IS_AERIAL_MOUNT = { key: 'mountType', anyOf: ['strand', 'pole'] };
const IS_STRAND_MOUNT = { key: 'mountType', anyOf: ['strand'] };

export const POLE_SECTION: SectionDefinition = {
  key: 'pole',
  title: 'Pole',
  showWhen: IS_AERIAL_MOUNT,
  fields: [
    { key: 'poleTag', label: 'Pole tag', kind: 'text', required: true },
    { key: 'poleOwner', label: 'Pole owner', kind: 'text', required: true },
    {
      key: 'poleMaterial',
      label: 'Material',
      ...defineOptions({
        wood: 'Wood',
        steel: 'Steel',
        concrete: 'Concrete',
        composite: 'Composite',
      }),
    },
    {
      key: 'poleClass',
      label: 'Class',
      kind: 'select',
      options: 'H6 H5 H4 H3 H2 H1 1 2 3 4 5 6 7 8 9 10'.split(' '),
    },
    // 20 to 125 ft.
    {
      key: 'poleLength',
      label: 'Pole length',
      kind: 'number',
      format: 'length',
      min: 0,
      warnMin: 6.096,
      warnMax: 38.1,
    },
    {
      key: 'poleCondition',
      label: 'Condition',
      required: true,
      ...defineOptions({
        sound: 'Sound',
        leaning: 'Leaning',
        rotten: 'Rotten',
        damaged: 'Damaged',
      }),
    },
    { key: 'hasTransformer', label: 'Transformer?', kind: 'bool' },
    { key: 'hasStreetLight', label: 'Street light?', kind: 'bool' },
    { key: 'isGuyed', label: 'Guyed?', kind: 'bool' },
    { key: 'poleTagPhoto', label: 'Tag photo', kind: 'photo' },
  ],
};

export const STRAND_SECTION: SectionDefinition = {
  key: 'strand',
  title: 'Strand',
  showWhen: IS_STRAND_MOUNT,
  fields: [
    { key: 'attachmentHeight', label: 'Attachment height', kind: 'height', required: true },
    {
      key: 'surfaceCrossed',
      label: 'Surface crossed',
      required: true,
      ...defineOptions({
        road: 'Road, parking or farmland',
        rural_roadside: 'Rural roadside',
        home_driveway: 'Home driveway',
        pedestrian: 'Pedestrians only',
        railway: 'Railway',
        water: 'Water, no sailboats',
        texas_highway: 'Texas highway',
      }),
    },
    { key: 'midSpanHeight', label: 'Mid-span height', kind: 'height', required: true },
    { key: 'nextPoleTag', label: 'Next pole tag', kind: 'text' },
    {
      key: 'spanLength',
      label: 'Span length',
      kind: 'number',
      format: 'length',
      min: 0,
      warnMin: 1,
      warnMax: 150,
    },
    {
      key: 'poleOffset',
      label: 'Offset from pole',
      kind: 'number',
      format: 'length',
      min: 0,
      warnMax: 75,
    },
    {
      key: 'strandDiameter',
      label: 'Strand diameter',
      kind: 'select',
      options: ['1/4 in', '5/16 in', '3/8 in'],
    },
    { key: 'isBonded', label: 'Strand bonded?', kind: 'bool', required: true },
  ],
};

export const SEPARATIONS_SECTION: SectionDefinition = {
  key: 'separations',
  title: 'Separations',
  showWhen: IS_AERIAL_MOUNT,
  fields: [
    {
      key: 'lowestPowerKind',
      label: 'Lowest power attachment',
      ...defineOptions({ conductor: 'Live conductor', neutral: 'Neutral or grounded case' }),
    },
    { key: 'powerHeightAtPole', label: 'Lowest power, at pole', kind: 'height' },
    { key: 'topCableHeightAtPole', label: 'Top communication cable, at pole', kind: 'height' },
    { key: 'powerHeightMidSpan', label: 'Lowest power, mid-span', kind: 'height' },
    { key: 'topCableHeightMidSpan', label: 'Top communication cable, mid-span', kind: 'height' },
    { key: 'neighborCableHeightAtPole', label: 'Neighboring cable, at pole', kind: 'height' },
    {
      key: 'neighborCableHeightMidSpan',
      label: 'Neighboring cable, mid-span',
      kind: 'height',
      showWhen: IS_STRAND_MOUNT,
    },
    { key: 'dripLoopHeight', label: 'Street-light drip loop', kind: 'height' },
    { key: 'isDripLoopCovered', label: 'Drip loop has a non-metallic cover?', kind: 'bool' },
    { key: 'lightBracketHeight', label: 'Grounded street-light bracket', kind: 'height' },
    { key: 'needsMakeReady', label: 'Make-ready needed?', kind: 'bool', required: true },
  ],
};
