import pLimit from 'p-limit';
import { t } from '../../i18n';
import type { AskRequest, AskSubject } from '../../ports/records/ask';
import { UserError } from '../common/errors';
import { Watched } from '../common/Watched';
import type { Foundation } from '../Foundation';

/** Every question asked, oldest first. A change is stored before it is seen. */
export class History {
  readonly requests = new Watched<AskRequest[]>([]);

  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: Foundation) {}

  async load(): Promise<void> {
    const stored = await this.deps.ports.store.list('askRequests');

    this.requests.set(
      stored
        .map(afterRestart)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    );
    await this.remove(({ subject }) => this.nameOf(subject) === undefined);
  }

  /** The name of a sheet or folder, while it is in the library. */
  nameOf(subject: AskSubject): string | undefined {
    const { library } = this.deps;

    return 'sheetId' in subject
      ? library.findSheet(subject.sheetId)?.name
      : library.findFolder(subject.folderId)?.name;
  }

  get(id: string): AskRequest {
    const request = this.requests.get().find(other => other.id === id);
    if (!request) {
      throw new UserError(t('ask.gone'));
    }
    return request;
  }

  add(record: AskRequest): Promise<void> {
    return this.inTurn(async () => {
      await this.deps.ports.store.commit([{ put: 'askRequests', record }]);
      this.requests.set([...this.requests.get(), record]);
    });
  }

  /** Does nothing if the request was removed while its work was under way. */
  update(id: string, changes: Partial<AskRequest>): Promise<void> {
    return this.inTurn(async () => {
      const all = this.requests.get();
      const current = all.find(request => request.id === id);

      if (current) {
        const record = { ...current, ...changes };
        await this.deps.ports.store.commit([{ put: 'askRequests', record }]);
        this.requests.set(all.map(old => (old === current ? record : old)));
      }
    });
  }

  remove(isUnwanted: (request: AskRequest) => boolean): Promise<void> {
    return this.inTurn(async () => {
      const all = this.requests.get();
      const unwanted = all.filter(isUnwanted);

      await this.deps.ports.store.commit(
        unwanted.map(({ id }) => ({ remove: 'askRequests', where: { id } })),
      );
      this.requests.set(all.filter(request => !unwanted.includes(request)));
    });
  }
}

/** Work that the app was closed on never starts again by itself. */
function afterRestart(request: AskRequest): AskRequest {
  switch (request.state) {
    case 'drafting':
      return { ...request, state: 'rejected' };
    case 'running':
      return { ...request, state: 'awaiting_approval' };
    default:
      return request;
  }
}
