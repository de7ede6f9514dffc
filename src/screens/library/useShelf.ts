import { useMemo, useState } from 'react';
import { useSelection } from '../../hooks/useSelection';
import { useAppSelector } from '../../redux/store';
import { isActive, listActivity, needsCard } from '../importing/activity';
import { listShelf } from './shelf';

export type Shelf = ReturnType<typeof useShelf>;

/** The contents, search and selection of a folder, or of the Library for null. */
export function useShelf(folderId: string | null) {
  const library = useAppSelector(state => state.library);
  const allJobs = useAppSelector(state => state.imports.jobs);
  const downloads = useAppSelector(state => state.downloads);

  const [search, setSearch] = useState('');
  const [selecting, setSelecting] = useState(false);
  const { ids: selectedIds, select, toggle } = useSelection();

  const items = useMemo(() => {
    // While a lone sheet imports, its job's card stands for it.
    const onJobCards = new Set(
      allJobs
        .filter(
          job => isActive(job) && !job.newFolderId && job.sheetIds.length === 1,
        )
        .map(job => job.sheetIds[0]),
    );
    const sheets = library.sheets.filter(sheet => !onJobCards.has(sheet.id));

    return listShelf({ ...library, sheets }, folderId, search);
  }, [allJobs, folderId, library, search]);

  const jobs = allJobs.filter(
    job =>
      needsCard(job) &&
      (!folderId || job.folderId === folderId || job.newFolderId === folderId),
  );
  const activities = listActivity(jobs, downloads);

  return {
    folderId,
    items,
    activities,
    isEmpty: search === '' && items.length + activities.length === 0,
    search,
    setSearch,
    selecting,
    selectedIds,
    selected: library.sheets.filter(sheet => selectedIds.has(sheet.id)),
    toggle,

    startSelecting(sheetIds: string[] = []) {
      select(sheetIds);
      setSelecting(true);
    },
    stopSelecting: () => setSelecting(false),
  };
}
