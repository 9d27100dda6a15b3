/** Keys hold only letters, digits and `._-`. Values stay under 2,048 bytes. */
export type SecureStoreService = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
