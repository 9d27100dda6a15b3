export const EXPORT_SUBJECTS = ['sites', 'assets', 'violations', 'surveys'] as const;
export type ExportSubject = (typeof EXPORT_SUBJECTS)[number];

export const EXPORT_FORMATS = ['csv', 'xlsx', 'geojson', 'kml'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
  json: 'application/json',
  pdf: 'application/pdf',
  zip: 'application/zip',
} as const;
export type FileExtension = keyof typeof MEDIA_TYPES;

export type MissingPhoto = {
  readonly id: string;
  /** What the photo belongs to, such as a candidate's survey or an asset. */
  readonly subject: string;
  /** The label of its form field, or else its category. */
  readonly label: string;
  readonly caption: string;
  /** The person whose phone still holds it. */
  readonly authorName: string;
};

/** `GET /jobs/:id/closeout.json`. The PDF and the ZIP answer 409 with the same `missingPhotos`. */
export type CloseoutSummary = {
  readonly photoCount: number;
  readonly missingPhotos: readonly MissingPhoto[];
  /** The files are streamed without a length, so progress is bytes received over this estimate. */
  readonly estimatedBytes: { readonly pdf: number; readonly zip: number };
};
