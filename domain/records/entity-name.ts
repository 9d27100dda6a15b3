/** Parents precede their children. */
export const ENTITY_NAMES = [
  'org',
  'user',
  'site',
  'candidate',
  'job',
  'formTemplate',
  'surveyResponse',
  'asset',
  'wifiDetail',
  'violation',
  'message',
  'photo',
  'jobAsset',
  'notification',
  'history',
] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];
