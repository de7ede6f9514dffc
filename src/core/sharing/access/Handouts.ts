import { LRUCache } from 'lru-cache';
import { t } from '../../../i18n';
import type { Files } from '../../../ports/Files';
import type { Peer } from '../../../ports/records/share';
import type { ResultFile } from '../../ask/query/runQuery';
import { newId } from '../../common/ids';
import { Refusal } from '../http/replies';
import type { Access, Claim } from './Access';

const MAX_KEPT = 12;
const KEPT_IDLE_MS = 30 * 60 * 1000;

type Handout = Claim & ResultFile;

/** Approved files that peers are still reading. Each goes as soon as its claim fails. */
export class Handouts {
  private readonly stopWatching: () => void;

  private readonly kept = new LRUCache<string, Handout>({
    max: MAX_KEPT,
    ttl: KEPT_IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    // Whatever cannot be removed now is scratch, and goes at the next start.
    dispose: ({ parquetPath }) =>
      Promise.allSettled([this.files.remove(parquetPath)]),
  });

  constructor(
    private readonly access: Access,
    private readonly files: Files,
  ) {
    this.stopWatching = access.onChange(() => this.sweep());
  }

  /** Takes over the file. */
  keep(handout: Handout): string {
    const id = newId();

    this.kept.set(id, handout);
    this.sweep();
    return id;
  }

  get(peer: Peer, id: string): Handout {
    const handout = this.kept.get(id);
    if (handout?.peer.id !== peer.id) {
      throw new Refusal(410, t('sharing.refusal.gone'));
    }
    return handout;
  }

  release(peer: Peer, id: string): void {
    if (this.kept.peek(id)?.peer.id === peer.id) {
      this.kept.delete(id);
    }
  }

  close(): void {
    this.stopWatching();
    this.kept.clear();
  }

  private sweep(): void {
    for (const [id, handout] of [...this.kept.entries()]) {
      if (!this.access.allows(handout)) {
        this.kept.delete(id);
      }
    }
  }
}
