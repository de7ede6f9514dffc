import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../redux/store';
import { ShortList } from './ShortList';

/** Folders, then sheets, each newest first. */
export function SubjectPicker() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { folders, sheets } = useAppSelector(state => state.library);

  const folderRows = folders.flatMap(({ id, name }) => {
    const members = sheets.filter(sheet => sheet.folderId === id);
    const rows = sum(members, sheet => sheet.rowCount);

    return members.length === 0 ? (
      []
    ) : (
      <Row
        key={id}
        icon="folder"
        tone="violet"
        label={name}
        description={`${t('common.sheets', { count: members.length })} · ${t('common.rows', { count: rows })}`}
        onPress={() => navigation.navigate('Ask', { folderId: id })}
      />
    );
  });

  const sheetRows = sheets.map(({ id, name, folderId, rowCount, status }) => {
    const details = [
      status === 'ready'
        ? t('common.rows', { count: rowCount })
        : t(`ask.reading.${status}`),
      folders.find(folder => folder.id === folderId)?.name,
    ];

    return (
      <Row
        key={id}
        icon="table-large"
        label={name}
        description={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Ask', { sheetId: id })}
      />
    );
  });

  return (
    <ShortList title={t('ask.home.pick')} firstCount={3}>
      {[...folderRows.reverse(), ...sheetRows.reverse()]}
    </ShortList>
  );
}
