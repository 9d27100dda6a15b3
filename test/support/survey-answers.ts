import { randomUUID } from 'node:crypto';

const COMMON_ANSWERS = {
  accessMethod: 'ladder',
  antennaHeight: 7.6,
  cbsdCategory: 'A',
  radioTechnology: 'E_UTRA',
  antennaGain: 16,
  lineOfSight: 'clear',
  overviewPhoto: [randomUUID()],
  mountPhoto: [randomUUID()],
  verdict: 'viable',
};

/** The required answers of the built-in CBRS template. No photo record has the listed ids. */
export const CBRS_ANSWERS = {
  ...COMMON_ANSWERS,
  structureType: 'pole',
  indoorDeployment: false,
  power: 'ac',
  backhaul: 'fiber',
  grounded: true,
};

/** The required answers of the built-in HMNO template, for a strand mount. */
export const HMNO_ANSWERS = {
  ...COMMON_ANSWERS,
  mountType: 'strand',
  poleTag: 'XC-20417',
  poleOwner: 'City Power',
  poleCondition: 'sound',
  attachmentHeight: 6.4,
  midSpanHeight: 5.5,
  surfaceCrossed: 'road',
  isBonded: true,
  needsMakeReady: false,
  nodeId: 'N-114',
};
