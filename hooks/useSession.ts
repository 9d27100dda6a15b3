import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '@/context/SessionContext';
import type { User } from '@/domain/records/user';
import type { Session } from '@/services/session/session';

type UserSession = Omit<Session, 'stop'> & { readonly user: User };

export function useSession(): UserSession {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called before a user signed in.');
  }
  const user = useStore(session.store.userState);
  return useMemo(() => ({ ...session, user }), [session, user]);
}
