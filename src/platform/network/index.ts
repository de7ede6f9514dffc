import NetInfo from '@react-native-community/netinfo';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { onAbort } from '../../core/common/cancellation';
import type { HttpHead, Network } from '../../ports/Network';

/** The library has these, but its types leave them out. */
type Task = StatefulPromise<FetchBlobResponse> & {
  taskId: string;
  stateChange(listener: (info: HttpHead & { taskId: string }) => void): void;
};

// The core decides when a server has stalled, so this is only a backstop.
const SETTINGS = { followRedirect: false, timeout: 15 * 60 * 1000 };

// Left alone, NetInfo polls a Google address that the user never asked for.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** XMLHttpRequest, and so axios, would follow redirects with our credentials. */
export const phoneNetwork: Network = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,

  async request({ method, url, headers, body }, signal) {
    const task = BlobUtil.config(SETTINGS).fetch(method, url, headers, body);
    const reply = await untilAborted(task, signal);

    return { ...headOf(reply.info()), body: await reply.text() };
  },

  async download({ url, headers, path, onHead }, signal) {
    // Android announces a head twice, and a short reply may beat its announcement.
    let head: HttpHead | undefined;
    function announce(info: HttpHead): HttpHead {
      if (!head) {
        head = headOf(info);
        onHead(head);
      }
      return head;
    }

    const task = BlobUtil.config({ ...SETTINGS, path }).fetch(
      'GET',
      url,
      headers,
    ) as Task;
    // The library tells each task of every other task's head too.
    task.stateChange(info => info.taskId === task.taskId && announce(info));

    return announce((await untilAborted(task, signal)).info());
  },
};

function untilAborted(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  return task.finally(onAbort(signal, () => task.cancel()));
}

function headOf({ status, headers }: HttpHead): HttpHead {
  const pairs = Object.entries(headers).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  return { status, headers: Object.fromEntries(pairs) };
}
