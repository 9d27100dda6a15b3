import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import { revokeTokens, type Revocation } from '@/services/api/auth-api';
import type { SecureStoreService } from '@/services/device/secure-store';

const REVOCATIONS_KEY = 'revocations';

/** The tokens of past sign-outs, kept until the server confirms that it has revoked them. */
export class RevocationQueue {
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly secureStore: SecureStoreService,
    private readonly publicApi: AxiosInstance,
  ) {}

  add(revocation: Revocation): Promise<void> {
    return this.updateRevocations((revocations) => [...revocations, revocation]);
  }

  /** Never rejects: a revocation that fails stays in the queue for the next call. */
  async flush(): Promise<void> {
    const revocations = await this.readRevocations().catch(() => []);
    await Promise.allSettled(
      revocations.map(async (revocation) => {
        await revokeTokens(this.publicApi, revocation);
        await this.updateRevocations((remaining) =>
          remaining.filter(({ refreshToken }) => refreshToken !== revocation.refreshToken),
        );
      }),
    );
  }

  private async readRevocations(): Promise<Revocation[]> {
    return JSON.parse((await this.secureStore.getItem(REVOCATIONS_KEY)) ?? '[]');
  }

  private updateRevocations(update: (revocations: Revocation[]) => Revocation[]): Promise<void> {
    return this.enqueue(async () =>
      this.secureStore.setItem(
        REVOCATIONS_KEY,
        JSON.stringify(update(await this.readRevocations())),
      ),
    );
  }
}
