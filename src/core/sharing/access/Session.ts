import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { t } from '../../../i18n';
import type { Peer, ShareSession } from '../../../ports/records/share';
import type { SheetStore } from '../../../ports/SheetStore';
import { hashText } from '../../common/hashText';
import { newId } from '../../common/ids';
import { Watched } from '../../common/Watched';
import { uniqueName } from '../../library/names';
import { Refusal } from '../http/replies';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  codeStatus,
  MAX_WRONG_ATTEMPTS,
} from '../pairing/rules';

const TOKEN_BYTES = 32;

const OFF = {
  enabled: false,
  pairingCode: '',
  codeExpiresAt: null,
  wrongAttempts: 0,
  peers: [],
};

/** The stored state of sharing: the code, the peers and what they may see. */
export class Session {
  readonly state = new Watched<ShareSession>({
    ...OFF,
    sheetIds: [],
    folderIds: [],
  });

  private readonly inTurn = pLimit(1);

  constructor(private readonly store: SheetStore) {}

  async load(): Promise<void> {
    const [stored] = await this.store.list('shareSession');
    this.state.patch(stored);
  }

  begin(): Promise<void> {
    return this.change({ enabled: true, ...freshCode() });
  }

  /** Every token ends. The choice of sheets is kept. */
  end(): Promise<void> {
    return this.change(OFF);
  }

  renewCode(): Promise<void> {
    return this.change(freshCode());
  }

  setShared(
    list: 'sheetIds' | 'folderIds',
    id: string,
    isShared: boolean,
  ): Promise<void> {
    const others = this.state.get()[list].filter(other => other !== id);
    return this.change({ [list]: isShared ? [...others, id] : others });
  }

  /** Trades the code, which works once, for a token. */
  async pair(code: string, name: string, address: string): Promise<string> {
    const session = this.state.get();

    const status = codeStatus(session, Date.now());
    if (status !== 'live') {
      throw new Refusal(403, t(`sharing.refusal.${status}`));
    }
    if (code !== session.pairingCode) {
      return this.refuseWrongCode();
    }

    const token = bytesToHex(randomBytes(TOKEN_BYTES));
    const names = session.peers.map(other => other.name);
    const peer = {
      id: newId(),
      name: uniqueName(name, names),
      pairedAt: new Date().toISOString(),
      address,
      tokenHash: hashText(token),
    };

    await this.change({ peers: [...session.peers, peer], ...freshCode() });
    return token;
  }

  peerWith(token: string): Peer | undefined {
    const hash = hashText(token);
    return this.state.get().peers.find(peer => peer.tokenHash === hash);
  }

  isPaired({ id }: Peer): boolean {
    return this.state.get().peers.some(peer => peer.id === id);
  }

  revoke({ id }: Peer): Promise<void> {
    const peers = this.state.get().peers.filter(peer => peer.id !== id);
    return this.change({ peers });
  }

  private async refuseWrongCode(): Promise<never> {
    const wrongAttempts = this.state.get().wrongAttempts + 1;
    const count = MAX_WRONG_ATTEMPTS - wrongAttempts;
    await this.change({ wrongAttempts });

    throw new Refusal(
      403,
      count > 0
        ? t('sharing.refusal.wrongCode', { count })
        : t('sharing.refusal.locked'),
    );
  }

  /** Holds before it is stored, so that neither a race nor a full disk lets a peer in. */
  private change(changes: Partial<ShareSession>): Promise<void> {
    this.state.patch(changes);

    return this.inTurn(() =>
      this.store.commit([{ put: 'shareSession', record: this.state.get() }]),
    );
  }
}

function freshCode() {
  // From 48 bits, so that no code is measurably likelier than another.
  const random = parseInt(bytesToHex(randomBytes(6)), 16);

  return {
    pairingCode: String(random % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0'),
    codeExpiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
    wrongAttempts: 0,
  };
}
