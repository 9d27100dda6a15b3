import { ROLES, isOfficeRole } from '@/domain/records/user';

/** The options of a route that only coordinators and admins may call. */
export const OFFICE_ROUTE = { config: { roles: ROLES.filter(isOfficeRole) } };
