import { IMPORT_FIELDS, type ImportField } from '@/domain/imports/protocol';

type ColumnMatch = {
  /** More than one means that the headers alone cannot decide. */
  readonly indexes: readonly number[];
  /** The index of the pattern that matched. Lower is more certain. */
  readonly rank: number;
};
export type ColumnMatches = Partial<Record<ImportField, ColumnMatch>>;

const MAX_HEADER_LENGTH = 100;
/** Units, datums and fillers, which do not say what a column holds. */
const NOISE_WORD =
  /^(deg(ree)?s?|grados|dec(imal(es)?)?|dd|dms|ddm|wgs|nad|epsg|84|83|4326|gps|coord(inate)?s?|in|the|and|del?)$/;
const LAT = '(?:latt?(?:itude?)?(?:dd|dec|deg)?)';
const LNG = '(?:(?:lng|lon|long|longt?itude?)(?:dd|dec|deg)?)';
const IDENTIFIER = '(?:id|identifier|code|no|nr|num|number|ref|reference|key|tag)';
const STRUCTURE = '(?:location|tower|pole|node|structure|station|candidate|facility|place)';
const SITE = '(?:site|sitio)';

/** The headers of each field, most certain first. */
const HEADER_SOURCES: Record<ImportField, readonly string[]> = {
  code: [
    `site ?${IDENTIFIER}|(?:codigo|code|clave|id) ${SITE}`,
    'code|codigo|clave',
    `.*\\bsite ?${IDENTIFIER}\\b.*`,
    SITE,
    `${STRUCTURE} ?${IDENTIFIER}`,
    'id|uid|identifier|ref|reference',
  ],
  name: [
    `site ?name|nombre ${SITE}`,
    'name|nombre',
    `${STRUCTURE} ?name|.*site name.*`,
    'title|label',
  ],
  plannedLat: [
    LAT,
    `(?:planned|site|nominal) ?${LAT}`,
    `(?!.*\\b${LNG}\\b).*\\b${LAT}\\b.*`,
    '(?:point )?y|northing',
  ],
  plannedLng: [
    LNG,
    `(?:planned|site|nominal) ?${LNG}`,
    `(?!.*\\b${LAT}\\b).*\\b${LNG}\\b.*`,
    '(?:point )?x|easting',
  ],
  latLng: [
    `(?:.* )?${LAT} ?${LNG}`,
    '(?:gps|coord(?:inate)?s?|coordenadas)\\b.*|position|geolocation|wkt|geom(?:etry)?',
    'location|ubicacion|point|shape',
  ],
  lngLat: [`(?:.* )?${LNG} ?${LAT}`],
  geofenceRadiusM: ['(?:geo ?fence(?: radius)?|(?:radio )?geocerca)(?: m| met\\w+| ft| feet)?'],
};

const HEADER_PATTERNS = IMPORT_FIELDS.map((field) => ({
  field,
  patterns: HEADER_SOURCES[field].map((source) => new RegExp(`^(?:${source})$`)),
}));
const AXIS_WORD = new RegExp(`\\b(?:${LAT}|${LNG})\\b`, 'i');
const SITE_HEADER = new RegExp(`^${SITE}$`);
const ANGLE_PART_HEADER = new RegExp(
  `^(?:(?:${LAT}|${LNG}) ?)?(?:m|min(?:ute|uto)?s?|s|sec(?:ond)?s?|seg(?:undos)?|dir(?:ection)?|hem\\w*|n ?s|e ?w)$`,
);

function splitWords(header: string): string[] {
  const text = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(\w) ?#/, '$1 number')
    .toLowerCase();
  return text.match(/[a-z]+|\d+/g) ?? [];
}

function normalizeHeader(header: string): string {
  const withoutUnits = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/[([][^)\]]*[)\]]/g, (remark) => (AXIS_WORD.test(remark) ? remark : ' '))
    .replace(/^\s*site[\W_]*(?=gps|coord)/i, '');
  const words = splitWords(withoutUnits);
  return words.filter((word) => !NOISE_WORD.test(word)).join(' ') || words.join(' ');
}

function findColumns(
  names: readonly string[],
  patterns: readonly RegExp[],
): ColumnMatch | undefined {
  const rank = patterns.findIndex((pattern) => names.some((name) => pattern.test(name)));
  const pattern = patterns[rank];
  return (
    pattern && { rank, indexes: names.flatMap((name, index) => (pattern.test(name) ? index : [])) }
  );
}

function matchFields(names: readonly string[]): ColumnMatches {
  return Object.fromEntries(
    HEADER_PATTERNS.map(({ field, patterns }) => [field, findColumns(names, patterns)]),
  );
}

/** A column headed "Site" is the name when another column is the code and none is the name. */
function matchSiteAsName(names: readonly string[]): ColumnMatches | undefined {
  const matches = matchFields(names.map((name) => (SITE_HEADER.test(name) ? 'name' : name)));
  return matches.code && matches;
}

/** The columns whose headers name each field. The position has two columns or one, never both. */
export function detectColumns(headers: readonly string[]): ColumnMatches {
  const names = headers
    .map(normalizeHeader)
    .map((name) => (ANGLE_PART_HEADER.test(name) ? '' : name));
  const directMatches = matchFields(names);
  const { latLng, lngLat, ...matches } = directMatches.name
    ? directMatches
    : (matchSiteAsName(names) ?? directMatches);
  if ((matches.plannedLat && matches.plannedLng) || (!latLng && !lngLat)) {
    return matches;
  }
  return {
    ...matches,
    plannedLat: undefined,
    plannedLng: undefined,
    ...(lngLat ? { lngLat } : { latLng }),
  };
}

/** `degreesIndex`, and the columns after it that hold its minutes, seconds and hemisphere. */
export function listAngleColumns(headers: readonly string[], degreesIndex: number): number[] {
  const indexes = [degreesIndex];
  for (let index = degreesIndex + 1; index < headers.length; index += 1) {
    const name = normalizeHeader(headers[index] ?? '');
    // Straight after the degrees, a bare "Dir" is an antenna's azimuth and "Sec" its sector.
    const isAntennaColumn = indexes.length === 1 && /^(dir|s)/.test(name);
    if (!ANGLE_PART_HEADER.test(name) || isAntennaColumn) {
      break;
    }
    indexes.push(index);
  }
  return indexes;
}

/** Whether a header such as "Longitude (°W)" makes the unsigned values under it negative. */
export function namesNegativeHemisphere(header: string): boolean {
  const words = splitWords(header.replace(/\bd+\W*m+\W*s+(\.s+)?\b|'s\b/i, ''));
  return (
    words.some((word) => /^(s|south|sur|w|west|oeste)$/.test(word)) &&
    !words.some((word) => /^(n|north|norte|e|east|este|neg\w*|minus)$/.test(word))
  );
}

export function namesFeet(header: string): boolean {
  return splitWords(header).some((word) => /^(ft|feet|pies)$/.test(word));
}
