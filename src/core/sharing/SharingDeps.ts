import type { Ask } from '../ask/Ask';
import type { Editor } from '../editing/Editor';
import type { Overlays } from '../editing/Overlays';
import type { Foundation } from '../Foundation';
import type { Plans } from '../plans/Plans';
import type { Remote } from '../remote/Remote';
import type { Sheets } from '../sheets/Sheets';
import type { Access } from './access/Access';
import type { Approvals } from './access/Approvals';
import type { Handouts } from './access/Handouts';
import type { Session } from './access/Session';

export interface SharingDeps extends Foundation {
  ask: Ask;
  editor: Editor;
  overlays: Overlays;
  plans: Plans;
  remote: Remote;
  sheets: Sheets;
}

/** What answering a peer takes. */
export interface ServingDeps extends SharingDeps {
  access: Access;
  approvals: Approvals;
  handouts: Handouts;
  session: Session;
}
