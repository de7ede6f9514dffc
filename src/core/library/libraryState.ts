import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';
import type { Change } from '../../ports/SheetStore';

/** Oldest first. */
export interface LibraryState {
  sheets: Sheet[];
  folders: Folder[];
}

/** The state after a change that the store has taken. */
export function applyChange(state: LibraryState, change: Change): LibraryState {
  if ('remove' in change) {
    if (change.remove !== 'sheets' && change.remove !== 'folders') {
      return state;
    }

    const kept = state[change.remove].filter(
      ({ id }) => id !== change.where.id,
    );
    return { ...state, [change.remove]: kept };
  }

  switch (change.put) {
    case 'sheets':
      return { ...state, sheets: withRecord(state.sheets, change.record) };
    case 'folders':
      return { ...state, folders: withRecord(state.folders, change.record) };
    default:
      return state;
  }
}

function withRecord<T extends { id: string }>(records: T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(other => (other.id === record.id ? record : other))
    : [...records, record];
}
