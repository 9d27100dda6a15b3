import type { Point } from '@/domain/geo/point';

/** Made-up sites in the Denver area, as name, latitude and longitude. */
const SITE_ROWS: readonly (readonly [string, number, number])[] = [
  ['Larimer Square rooftop', 39.7478, -104.9995],
  ['Colfax & York pole', 39.7401, -104.9598],
  ['Highland Lofts', 39.7612, -105.0113],
  ['Union Station garage', 39.7535, -105.0012],
  ['Sloan Lake water tank', 39.7531, -105.0452],
  ['Evans & Downing pole', 39.6785, -104.9734],
  ['Cherry Creek Apartments', 39.7172, -104.9531],
  ['RiNo brewery roof', 39.7684, -104.9791],
  ['Westminster Station mast', 39.8231, -105.0287],
  ['Federal & 38th strand', 39.7693, -105.0252],
  ['Baker Street Market', 39.7151, -104.9937],
  ['Lakewood Civic monopole', 39.7083, -105.0842],
  ['Stadium lot C light pole', 39.7421, -105.0189],
  ['Broadway & Alameda strand', 39.7112, -104.9876],
  ['Capitol Hill Commons', 39.7336, -104.9792],
  ['Tech Center tower 2', 39.6243, -104.8971],
  ['Arvada Ridge water tank', 39.7925, -105.1107],
  ['Peña Blvd pole 14', 39.834, -104.7475],
  ['Park Hill Library', 39.7473, -104.9326],
  ['Commerce City yard', 39.8083, -104.9339],
  ['Englewood Medical roof', 39.6542, -104.9803],
  ['Sheridan & 26th strand', 39.7549, -105.0533],
  ['Five Points Café', 39.7548, -104.9776],
  ['Aurora Central tower', 39.7294, -104.8319],
  ['Green Valley Ranch tower', 39.7838, -104.7702],
  ['Quebec & MLK pole', 39.7617, -104.9034],
  ['Wash Park Senior Living', 39.6989, -104.9661],
  ['Golden Table ridge', 39.7555, -105.2011],
  ['Montbello Rec Center', 39.7946, -104.8072],
  ['Hampden & Monaco strand', 39.6531, -104.9126],
  ['Lowry Town Center', 39.7214, -104.8992],
  ['Thornton Parkway tower', 39.8701, -104.9785],
  ['Littleton Depot roof', 39.6121, -105.0149],
  ['Tennyson & 44th pole', 39.7766, -105.0439],
  ['Santa Fe Arts Studios', 39.7302, -104.9987],
  ['Wheat Ridge grain silo', 39.7792, -105.0993],
  ['Centennial Airport hangar', 39.5791, -104.8485],
  ['Morrison Rd strand 7', 39.7033, -105.0418],
  ['Glendale Suites', 39.7052, -104.9352],
  ['Northfield mall roof', 39.7834, -104.8917],
];

export type SeedSite = { readonly code: string; readonly name: string; readonly point: Point };

export const SEED_SITES: readonly SeedSite[] = SITE_ROWS.map(([name, lat, lng], index) => ({
  code: `DEN-0${101 + index}`,
  name,
  point: { lat, lng },
}));
