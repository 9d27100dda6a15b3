import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { User } from '@/domain/records/user';
import type { LoginResponse } from '@/domain/sync/protocol';
import { requestTokens } from '@/services/api/auth-api';
import type { SignOutReason } from '@/services/api/authenticated-client';
import { createHttpClient } from '@/services/api/http-client';
import type { Unsubscribe } from '@/services/device/subscription';
import {
  readCredentials,
  removeCredentials,
  type Credentials,
} from '@/services/session/credentials';
import { RevocationQueue } from '@/services/session/revocation-queue';
import { openSession, type Session, type SessionDevice } from '@/services/session/session';
import { mayHoldUnsyncedWork } from '@/services/session/unsynced-work';
import { hasUserDatabase, removeUserData } from '@/services/session/user-storage';

export type AuthState = {
  /** `failed` means that the database cannot be opened or is not encrypted. */
  readonly status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  /** Why the server ended the last session. */
  readonly signOutReason: SignOutReason | null;
  readonly session: Session | null;
};

const LOADING_STATE: AuthState = { status: 'loading', signOutReason: null, session: null };

/** Decides who is signed in. Its operations run one at a time. */
export class SessionManager {
  readonly state = createStore<AuthState>(() => LOADING_STATE);
  readonly publicApi: AxiosInstance;
  private readonly revocations: RevocationQueue;
  private readonly enqueue = pLimit(1);
  private unwatchReachability: Unsubscribe | null = null;

  constructor(private readonly device: SessionDevice) {
    this.publicApi = createHttpClient(device);
    this.revocations = new RevocationQueue(device.secureStore, this.publicApi);
  }

  /** Resumes the stored session, without the network. Call it again to retry after `failed`. */
  start(): Promise<void> {
    return this.enqueue(async () => {
      this.unwatchReachability ??= this.device.network.watchReachability((isOnline) => {
        if (isOnline) {
          void this.revocations.flush();
        }
      });
      if (!this.state.getState().session) {
        await this.resumeSession().catch(() => this.state.setState({ status: 'failed' }));
      }
    });
  }

  /** Releases the database and the timers. The user stays signed in. */
  stop(): Promise<void> {
    return this.enqueue(async () => {
      const { session } = this.state.getState();
      this.unwatchReachability?.();
      this.unwatchReachability = null;
      this.state.setState(LOADING_STATE);
      await session?.stop();
      await session?.store.database.closeAfter(async () => undefined);
    });
  }

  /** Throws `ApiError`. */
  signIn(email: string, password: string): Promise<void> {
    return this.signInWith(() => requestTokens(this.publicApi, '/auth/login', { email, password }));
  }

  /** Sets `password` with a mailed invitation or reset code, and signs in. Throws `ApiError`. */
  signInWithCode(email: string, code: string, password: string): Promise<void> {
    return this.signInWith(() =>
      requestTokens(this.publicApi, '/auth/reset-password', { email, code, password }),
    );
  }

  /** Keeps the user's data on the phone only if some of it is unsynced. */
  signOut(signOutReason: SignOutReason | null = null): Promise<void> {
    const { session } = this.state.getState();
    return this.enqueue(async () => {
      if (!session || session !== this.state.getState().session) {
        return;
      }
      const { id: userId, pushToken } = session.store.getUser();
      this.state.setState({ status: 'signedOut', signOutReason, session: null });
      await session.stop();
      try {
        await this.revokeCredentials(pushToken ?? undefined);
      } finally {
        const { database } = session.store;
        if (!(await database.closeAfter((db) => mayHoldUnsyncedWork(db, signOutReason)))) {
          await removeUserData(this.device, userId);
        }
      }
    });
  }

  private async resumeSession(): Promise<void> {
    const credentials = await readCredentials(this.device.secureStore);
    if (credentials && (await hasUserDatabase(this.device, credentials.userId))) {
      await this.openSession(credentials);
      return;
    }
    await this.revokeCredentials();
    this.state.setState({ status: 'signedOut' });
  }

  private signInWith(requestLogin: () => Promise<LoginResponse>): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.getState().session) {
        return;
      }
      const { user, ...tokens } = await requestLogin();
      void this.revocations.flush();
      await this.openSession({ ...tokens, userId: user.id }, user).catch(() =>
        this.state.setState({ status: 'failed' }),
      );
    });
  }

  private async openSession(credentials: Credentials, loginUser?: User): Promise<void> {
    const onRefused = (reason: SignOutReason): void => {
      this.signOut(reason).catch(() => this.state.setState({ status: 'failed' }));
    };
    const session = await openSession({ device: this.device, credentials, loginUser, onRefused });
    this.state.setState({ status: 'signedIn', signOutReason: null, session });
  }

  private async revokeCredentials(pushToken?: string): Promise<void> {
    const credentials = await readCredentials(this.device.secureStore);
    if (credentials) {
      await this.revocations.add({ refreshToken: credentials.refreshToken, pushToken });
      await removeCredentials(this.device.secureStore);
      void this.revocations.flush();
    }
  }
}
