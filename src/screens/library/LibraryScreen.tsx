import { useTranslation } from 'react-i18next';
import { IconButton, Logo, Screen, SearchBar } from '../../components';
import { formatSize } from '../../core/common/format';
import { useAppSelector } from '../../redux/store';
import { useOpenWith } from '../importing/useOpenWith';
import { AddButton } from './AddButton';
import { FirstRun } from './FirstRun';
import { SelectionHeader } from './SelectionHeader';
import { totalsOf } from './shelf';
import { ShelfList } from './ShelfList';
import { useShelf } from './useShelf';

export function LibraryScreen() {
  const { t } = useTranslation();
  const shelf = useShelf(null);
  const totals = totalsOf(useAppSelector(state => state.library.sheets));
  const canSelect = shelf.items.some(item => item.kind === 'sheet');

  useOpenWith();

  return (
    <Screen
      title={t('library.title')}
      subtitle={
        totals.sheets > 0
          ? `${t('common.sheets', { count: totals.sheets })} · ${formatSize(totals.bytes)}`
          : undefined
      }
      leading={<Logo />}
      actions={
        <>
          {canSelect && (
            <IconButton
              variant="soft"
              icon="checkbox-multiple-marked-outline"
              label={t('library.selection.start')}
              onPress={() => shelf.startSelecting()}
            />
          )}
          <AddButton />
        </>
      }
      header={shelf.selecting ? <SelectionHeader shelf={shelf} /> : undefined}
      width={shelf.isEmpty ? 'form' : 'list'}
      scroll={shelf.isEmpty}
    >
      {shelf.isEmpty ? (
        <FirstRun />
      ) : (
        <ShelfList
          shelf={shelf}
          header={
            <SearchBar
              label={t('library.search')}
              value={shelf.search}
              onChangeText={shelf.setSearch}
            />
          }
        />
      )}
    </Screen>
  );
}
