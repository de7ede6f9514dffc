import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  HeroCard,
  IconButton,
  Logo,
  Screen,
  SearchBar,
  Stack,
} from '../../components';
import { formatSize } from '../../core/common/format';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppSelector } from '../../redux/store';
import { useImports } from '../importing/useImports';
import { useOpenWith } from '../importing/useOpenWith';
import { AddButton } from './AddButton';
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

function FirstRun() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pickFiles } = useImports(null);

  return (
    <>
      <HeroCard
        title={t('library.hero.title')}
        message={t('library.hero.message')}
      />
      <EmptyState
        icon="table-large-plus"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Stack row gap="sm">
          <Button
            flex={1}
            icon="tray-arrow-down"
            label={t('library.empty.import')}
            onPress={pickFiles}
          />
          <Button
            flex={1}
            variant="soft"
            icon="flask-outline"
            label={t('library.empty.sample')}
            onPress={() => navigation.navigate('Samples', { folderId: null })}
          />
        </Stack>
      </EmptyState>
    </>
  );
}
