import { t } from '../../../i18n';
import type { Peer, ShareSession } from '../../../ports/records/share';
import type { Sheet } from '../../../ports/records/sheet';
import { UserError } from '../../common/errors';
import type { Library } from '../../library/Library';
import type { Session } from './Session';
import { stoppable } from './stoppable';

/** A peer, and the sheets that something it asked for is made from. */
export interface Claim {
  peer: Peer;
  sheetIds: string[];
}

export class NotShared extends UserError {
  constructor() {
    super(t('sharing.refusal.notShared'));
  }
}

export function isInSharedFolder(
  { folderIds }: ShareSession,
  { folderId }: Sheet,
): boolean {
  return folderId !== null && folderIds.includes(folderId);
}

/** The one place that decides what a peer may read. */
export class Access {
  constructor(
    private readonly session: Session,
    private readonly library: Library,
  ) {}

  sharedSheets(): Sheet[] {
    const session = this.session.state.get();

    return this.library.state
      .get()
      .sheets.filter(
        sheet =>
          sheet.status === 'ready' &&
          (session.sheetIds.includes(sheet.id) ||
            isInSharedFolder(session, sheet)),
      );
  }

  allows({ peer, sheetIds }: Claim): boolean {
    const shared = new Set(this.sharedSheets().map(sheet => sheet.id));
    return this.session.isPaired(peer) && sheetIds.every(id => shared.has(id));
  }

  /** Calls back whenever `allows` may answer differently. Returns the undo. */
  onChange(listener: () => void): () => void {
    const undos = [this.session.state, this.library.state].map(state =>
      state.subscribe(listener),
    );
    return () => undos.forEach(undo => undo());
  }

  /** Gives the work's result only if the claim holds from its start to its end. */
  async during<T>(
    claim: Claim,
    outer: AbortSignal,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    if (!this.allows(claim)) {
      throw new NotShared();
    }

    return stoppable(outer, (signal, stop) => {
      const undo = this.onChange(() => {
        if (!this.allows(claim)) {
          stop(new NotShared());
        }
      });

      return work(signal).finally(undo);
    });
  }
}
