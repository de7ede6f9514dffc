import { t } from '../../../i18n';
import type { QueryOutline } from '../../../ports/records/ask';
import type { Peer } from '../../../ports/records/share';
import type { Sheet } from '../../../ports/records/sheet';
import { Cancelled, UserError, userMessage } from '../../common/errors';
import { newId } from '../../common/ids';
import { Watched } from '../../common/Watched';
import { runWithTimeout } from '../../common/runWithTimeout';
import { stoppable, type Stop } from './stoppable';

const APPROVAL_MS = 2 * 60 * 1000;
const MAX_OPEN_PER_PEER = 4;

type Subject =
  | { kind: 'query'; sql: string; outline: QueryOutline }
  | { kind: 'copy'; sheet: Sheet };

export type PeerRequest = Subject & {
  id: string;
  peer: Peer;
  isApproved: boolean;
};

/** How an approved request ended. `errorMessage` is null on success. */
interface RequestOutcome {
  kind: Subject['kind'];
  peerName: string;
  errorMessage: string | null;
}

class Declined extends UserError {
  constructor() {
    super(t('sharing.refusal.declined'));
  }
}

/** Shows the subject to the owner, and resolves only if they approve it. */
type AskOwner = (subject: Subject, signal: AbortSignal) => Promise<void>;

interface Entry {
  peer: Peer;
  stop: Stop;
  approve?(): void;
}

/** Peers' requests that need the owner's word, oldest first. */
export class Approvals {
  readonly state = new Watched<PeerRequest[]>([]);
  readonly latestOutcome = new Watched<RequestOutcome | null>(null);

  private readonly entries = new Map<string, Entry>();

  /** A request stays on show from when `work` asks until it ends. */
  async handle<T>(
    peer: Peer,
    outer: AbortSignal,
    work: (askOwner: AskOwner, signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const open = [...this.entries.values()].filter(
      entry => entry.peer.id === peer.id,
    );
    if (open.length >= MAX_OPEN_PER_PEER) {
      throw new UserError(t('sharing.refusal.tooManyWaiting'));
    }

    const id = newId();
    try {
      const result = await stoppable(outer, (signal, stop) => {
        const entry = { peer, stop };
        this.entries.set(id, entry);

        return work(this.askerFor(id, entry), signal);
      });

      this.publishOutcome(id, null);
      return result;
    } catch (error) {
      if (!(error instanceof Declined || error instanceof Cancelled)) {
        this.publishOutcome(id, userMessage(error));
      }
      throw error;
    } finally {
      this.entries.delete(id);
      this.state.set(this.state.get().filter(request => request.id !== id));
    }
  }

  approve(id: string): void {
    this.entries.get(id)?.approve?.();
    this.state.set(
      this.state
        .get()
        .map(request =>
          request.id === id ? { ...request, isApproved: true } : request,
        ),
    );
  }

  /** Also stops one that is already running. */
  decline(id: string): void {
    this.entries.get(id)?.stop(new Declined());
  }

  private publishOutcome(id: string, errorMessage: string | null): void {
    const request = this.state.get().find(shown => shown.id === id);

    if (request?.isApproved) {
      const { kind, peer } = request;
      this.latestOutcome.set({ kind, peerName: peer.name, errorMessage });
    }
  }

  private askerFor(id: string, entry: Entry): AskOwner {
    const message = t('sharing.refusal.unanswered');

    return (subject, signal) =>
      runWithTimeout({ ms: APPROVAL_MS, message, signal }, () => {
        const approval = new Promise<void>(
          resolve => (entry.approve = resolve),
        );
        const request = { ...subject, id, peer: entry.peer, isApproved: false };

        this.state.set([...this.state.get(), request]);
        return approval;
      });
  }
}
