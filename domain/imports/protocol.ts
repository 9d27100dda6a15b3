import { z } from 'zod';
import type { ImportProblem } from '@/domain/imports/problems';

/** `latLng` and `lngLat` are one column that holds both coordinates, in that order. */
export const IMPORT_FIELDS = [
  'code',
  'name',
  'plannedLat',
  'plannedLng',
  'latLng',
  'lngLat',
  'geofenceRadiusM',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The `index` of the column that each field is read from. */
export type ColumnMapping = Readonly<Record<ImportField, number | null>>;

/**
 * The multipart field `columns`, as JSON. A value is a column's index, its header, or null for
 * no column. A field that is left out is detected.
 */
export const columnChoiceSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.union([z.int().min(0), z.string(), z.null()]),
);
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

/** The query of `POST /imports/sites`. */
export const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Saves `sites` in spite of row problems. A problem of the whole file still saves nothing. */
  skipProblemRows: z.stringbool().default(false),
  /** Accepts valid positions that would get one of `UNUSUAL_POSITION_CODES`. */
  acceptUnusualPositions: z.stringbool().default(false),
  /** One of `sheetNames`. */
  sheet: z.string().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export type ImportOutcome = 'created' | 'updated' | 'unchanged';

export type ImportedSiteFields = {
  readonly name: string;
  readonly plannedLat: number;
  readonly plannedLng: number;
  /** Absent unless the file gives one. */
  readonly geofenceRadiusM?: number | null;
};

export type ImportedSite = ImportedSiteFields & {
  readonly code: string;
  /** The site's first row in the file. In KML and GeoJSON, the number of its placemark or feature. */
  readonly row: number;
  readonly outcome: ImportOutcome;
  /** For an updated site, the stored values of the fields that change. */
  readonly previous?: Partial<ImportedSiteFields>;
};

export type ImportColumn = {
  readonly index: number;
  /** Empty when the column, or the whole file, has no header. */
  readonly header: string;
  /** The column's first few values. */
  readonly samples: readonly string[];
};

export type ImportResponse = Readonly<Record<ImportOutcome, number>> & {
  /** The sites that saving writes or leaves unchanged. Rows with a problem are left out. */
  readonly sites: readonly ImportedSite[];
  readonly problems: readonly ImportProblem[];
  readonly saved: boolean;
  /** Empty when the file could not be read. */
  readonly columns: readonly ImportColumn[];
  readonly mapping: ColumnMapping;
  /** A workbook's visible sheets, and the one that was read. Empty and null for other formats. */
  readonly sheetNames: readonly string[];
  readonly sheet: string | null;
};
