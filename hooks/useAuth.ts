import type { AxiosInstance } from 'axios';
import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { SessionManagerContext } from '@/context/SessionContext';
import type { AuthState } from '@/services/session/session-manager';

type Auth = Pick<AuthState, 'status' | 'signOutReason'> & {
  /** For the calls that need no token. */
  readonly publicApi: AxiosInstance;
  readonly signIn: (email: string, password: string) => Promise<void>;
  readonly signInWithCode: (email: string, code: string, password: string) => Promise<void>;
  readonly signOut: () => Promise<void>;
  /** Tries again after the status `failed`. */
  readonly retry: () => Promise<void>;
};

export function useAuth(): Auth {
  const manager = use(SessionManagerContext);
  if (!manager) {
    throw new Error('useAuth was called outside SessionProvider.');
  }
  const { status, signOutReason } = useStore(manager.state);
  return useMemo(
    (): Auth => ({
      status,
      signOutReason,
      publicApi: manager.publicApi,
      signIn: (email, password) => manager.signIn(email, password),
      signInWithCode: (email, code, password) => manager.signInWithCode(email, code, password),
      signOut: () => manager.signOut(),
      retry: () => manager.start(),
    }),
    [manager, signOutReason, status],
  );
}
