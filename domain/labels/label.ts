export type Label = {
  readonly serial?: string;
  readonly mac?: string;
  readonly model?: string;
  readonly ssid?: string;
};

/** A label with its payload, if that is safe to store. */
export type ScannedLabel = Label & { readonly barcode?: string };

/** The value that a scan is for. */
export type ScanTarget = 'serial' | 'mac' | 'ssid';

export type MissingSerialReason =
  'productCode' | 'packageCode' | 'link' | 'macAddress' | 'wifiNetwork' | 'otherData';

export type ParsedLabel = Label & {
  /** What the payload is if it has no serial. Defaults to `otherData`. */
  readonly reason?: MissingSerialReason;
  /** Set only by a parser that knows that the payload holds no password. */
  readonly isStorable?: boolean;
};

export const GROUP_SEPARATOR = '\x1d';
