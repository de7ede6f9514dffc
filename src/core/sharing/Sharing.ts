import type { Service } from '../Foundation';
import { Access } from './access/Access';
import { Approvals } from './access/Approvals';
import { Handouts } from './access/Handouts';
import { Session } from './access/Session';
import { OtherDevice } from './copies/OtherDevice';
import { Endpoint } from './http/Endpoint';
import { Server } from './http/Server';
import { createRouter } from './routes';
import type { SharingDeps } from './SharingDeps';

const NEED = { feature: 'sharing' } as const;

/** Lets paired devices read chosen sheets, and reads those of another device. */
export class Sharing implements Service {
  readonly session: Session;
  readonly approvals = new Approvals();
  readonly endpoint: Endpoint;
  readonly otherDevice: OtherDevice;

  private readonly handouts: Handouts;
  private stopWatchingPlan?: () => void;

  constructor(private readonly deps: SharingDeps) {
    const { files, listener, store } = deps.ports;
    const { approvals } = this;

    const session = new Session(store);
    const access = new Access(session, deps.library);
    const handouts = new Handouts(access, files);
    const router = createRouter({
      ...deps,
      access,
      approvals,
      handouts,
      session,
    });

    this.session = session;
    this.handouts = handouts;
    this.endpoint = new Endpoint(listener, new Server(router));
    this.otherDevice = new OtherDevice(deps);
  }

  /** Sharing that the user left on carries on, with the same peers and code. */
  async load(): Promise<void> {
    await this.session.load();

    this.stopWatchingPlan = this.deps.plans.state.subscribe(this.followPlan);
    this.followPlan();

    if (this.session.state.get().enabled) {
      void this.endpoint.open();
    }
  }

  async close(): Promise<void> {
    this.stopWatchingPlan?.();
    await this.endpoint.close();
    this.handouts.close();
  }

  async turnOn(): Promise<void> {
    if (await this.deps.plans.require(NEED)) {
      await Promise.all([this.session.begin(), this.endpoint.open()]);
    }
  }

  async turnOff(): Promise<void> {
    await Promise.all([this.session.end(), this.endpoint.close()]);
  }

  private readonly followPlan = (): void => {
    if (this.session.state.get().enabled && !this.deps.plans.allows(NEED)) {
      // If that cannot be stored, the next start comes here again.
      this.turnOff().catch(() => {});
    }
  };
}
