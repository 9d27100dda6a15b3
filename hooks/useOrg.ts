import type { Org } from '@/domain/records/org';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';

/** Null while it loads, and until the first sync delivers it. */
export function useOrg(): Org | null {
  return useRecord('org', useSession().user.orgId).data ?? null;
}
