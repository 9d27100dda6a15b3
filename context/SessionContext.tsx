import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DeviceContext } from '@/context/DeviceContext';
import type { Session } from '@/services/session/session';
import { SessionManager } from '@/services/session/session-manager';
import { connectQueryClient, createQueryClient } from '@/store/query-client';

export const SessionManagerContext = createContext<SessionManager | null>(null);
/** After a sign-out it still holds the ended session, for the screens that have yet to unmount. */
export const SessionContext = createContext<Session | null>(null);

type SessionProviderProps = { readonly children: ReactNode };

export function SessionProvider({ children }: SessionProviderProps): ReactElement {
  const device = use(DeviceContext);
  if (!device) {
    throw new Error('SessionProvider was rendered outside DeviceContext.');
  }
  const [manager] = useState(() => new SessionManager(device));
  const activeSession = useStore(manager.state, ({ session }) => session);
  // Each session has a query client of its own, so that no user sees another's cached results.
  const [scope, setScope] = useState(() => ({
    session: activeSession,
    queryClient: createQueryClient(),
  }));
  if (activeSession && activeSession !== scope.session) {
    setScope({ session: activeSession, queryClient: createQueryClient() });
  }

  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);

  useEffect(
    () => (activeSession ? connectQueryClient(scope.queryClient, activeSession) : undefined),
    [activeSession, scope.queryClient],
  );

  return (
    <SessionManagerContext value={manager}>
      <SessionContext value={scope.session}>
        <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </SessionManagerContext>
  );
}
