export type RandomService = {
  /** A version 4 UUID in lower case. */
  createId(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
};
