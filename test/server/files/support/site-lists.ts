import { planImport } from '@/domain/imports/plan-import';
import { readSiteFile } from '@/server/imports/read-site-file';
import type { ApiClient } from '@/test/support/server-client';

export const DENVER_SITES = [
  { code: 'DEN-0101', name: 'Peña rooftop', plannedLat: 39.7525, plannedLng: -104.995 },
  { code: '00417', name: 'Water tank', plannedLat: 39.9125, plannedLng: -105.0625 },
];
export const DENVER_ROWS = DENVER_SITES.map((site) => Object.values(site).join(','));
export const HEADER = 'Site ID,Site Name,Latitude,Longitude';

export function buildCsv(...rows: string[]) {
  return [HEADER, ...rows].join('\n');
}

export function pickSiteFields({ code, name, plannedLat, plannedLng }) {
  return { code, name, plannedLat, plannedLng };
}

export function listProblemCodes({ problems }) {
  return problems.map(({ row, code }) => [row, code]);
}

/** What a dry run gives, without a server. */
export async function previewImport(
  content: string | Uint8Array,
  { columns = {}, sheet = undefined, storedSites = [], acceptUnusualPositions = false } = {},
) {
  const { layout, list } = await readSiteFile(Buffer.from(content), columns, sheet);
  const stored = storedSites.map((site) => ({ id: site.code, geofenceRadiusM: null, ...site }));
  return { ...layout, ...planImport(list, stored, { acceptUnusualPositions }) };
}

/** Throws if the file has a problem. */
export async function readSites(content: string | Uint8Array, options = {}) {
  const { sites, problems } = await previewImport(content, options);
  if (problems.length > 0) {
    throw new Error(`The file has problems: ${JSON.stringify(problems)}`);
  }
  return sites.map(pickSiteFields);
}

export async function readProblemCodes(content: string | Uint8Array, options = {}) {
  return listProblemCodes(await previewImport(content, options));
}

export function postImport(
  client: ApiClient,
  content: string | Uint8Array,
  { columns = undefined, ...query } = {},
) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'sites');
  if (columns) {
    form.append('columns', typeof columns === 'string' ? columns : JSON.stringify(columns));
  }
  return client.post(`/imports/sites?${new URLSearchParams(query)}`, form);
}
