import type { Rule } from '@/domain/rules/rule';

export const orgRule: Rule<'org'> = {
  isAllowed: ({ actor, current }) => actor.role === 'admin' && current !== null,
  mutableFields: [
    'name',
    'geofenceRadiusM',
    'units',
    'clearanceMinimumsM',
    'tileUrlTemplate',
    'sasUserId',
  ],
};
