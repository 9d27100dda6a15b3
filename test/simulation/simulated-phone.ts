import { ApiError } from '@/services/api/api-error';
import type { Cluster } from '@/test/simulation/cluster';
import { CrashInjector } from '@/test/simulation/crash-injector';
import { FaultyNetwork } from '@/test/simulation/faulty-network';
import type { Ledger } from '@/test/simulation/ledger';
import { Phone } from '@/test/support/phone';
import { openInlineConnection, type OpenConnection } from '@/test/support/phone-database';
import { TEST_PASSWORD } from '@/test/support/server-org';

/** The simulation kills the app but never the machine, so `fsync` would only slow it down. */
const openWithoutFsync: OpenConnection = (path, hexKey) => {
  const { execute, close } = openInlineConnection(path, hexKey);
  return {
    execute: (sql, params) =>
      execute(sql.startsWith('PRAGMA synchronous') ? 'PRAGMA synchronous = OFF' : sql, params),
    close,
  };
};

export class SimulatedPhone extends Phone {
  readonly network: FaultyNetwork;
  readonly crashes: CrashInjector;

  constructor(
    cluster: Cluster,
    private readonly ledger: Ledger,
    readonly index: number,
    /** The accounts of the people who use this phone. */
    readonly emails: readonly string[],
  ) {
    const network = new FaultyNetwork(cluster, ledger, index);
    super({ url: cluster.servers[0].url, httpAdapter: network.httpAdapter }, openWithoutFsync);
    this.network = network;
    this.crashes = new CrashInjector(this.device.services);
  }

  async switchUser(email: string) {
    await this.manager.signOut().catch((error) => this.ignoreCrash(error));
    await this.recover(email);
  }

  /** Does what its user would: starts the app after a crash, and signs in after a sign-out. */
  async recover(email = this.emails[0]) {
    while (this.crashes.hasCrashed || !this.session) {
      if (this.crashes.hasCrashed) {
        await this.restartAfterCrash();
      } else if (this.auth.status === 'failed') {
        throw new Error(`Phone ${this.index} cannot open its database.`);
      } else {
        await this.trySignIn(email);
      }
    }
  }

  async restartAfterCrash() {
    this.ledger.faultNames.push('crash');
    await this.manager.stop();
    this.crashes.cancelCrash();
    this.crashes.hasCrashed = false;
    await this.restart();
  }

  private async trySignIn(email: string) {
    this.device.setOnline(true);
    await this.manager.start();
    await this.manager.signIn(email, TEST_PASSWORD).catch((error) => {
      if (!(error instanceof ApiError)) {
        this.ignoreCrash(error);
      }
    });
  }

  private ignoreCrash(error: unknown) {
    if (!this.crashes.hasCrashed) {
      throw error;
    }
  }
}
