export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Permission = {
  /** Never prompts. */
  getStatus(): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  request(): Promise<PermissionStatus>;
};
