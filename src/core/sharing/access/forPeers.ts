import { t } from '../../../i18n';
import type { Peer } from '../../../ports/records/share';
import { onAbort } from '../../common/cancellation';
import { Refusal } from '../http/replies';
import type { Exchange, Handler } from '../http/Server';
import type { Session } from './Session';

export interface PeerExchange extends Exchange {
  peer: Peer;
}

/** Lets only a live token through, and hangs up the moment that it ends. */
export function forPeers(
  session: Session,
  handle: Handler<PeerExchange>,
): Handler {
  return async exchange => {
    const { headers, connection } = exchange;

    const token = /^Bearer (\w+)$/i.exec(headers.authorization ?? '')?.[1];
    const peer = token && session.peerWith(token);
    if (!peer) {
      throw new Refusal(401, t('sharing.refusal.notPaired'), {
        'www-authenticate': 'Bearer',
      });
    }

    const stopWatching = session.state.subscribe(() => {
      if (!session.isPaired(peer)) {
        connection.close();
      }
    });
    onAbort(connection.signal, stopWatching);

    return handle({ ...exchange, peer });
  };
}
