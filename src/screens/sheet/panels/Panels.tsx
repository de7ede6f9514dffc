import type { Editing } from '../../editing/useEditing';
import { ExportSheet } from '../../export/ExportSheet';
import { FilterPanel } from '../filters/FilterPanel';
import { useOpenSheet } from '../SheetContext';
import { CellMenu } from './CellMenu';
import { ColumnMenu } from './ColumnMenu';
import { ColumnsPanel } from './ColumnsPanel';
import { FlaggedPanel } from './FlaggedPanel';
import { GoToPanel } from './GoToPanel';
import { ProfilePanel } from './ProfilePanel';
import { RowCard } from './RowCard';
import { SheetMenu } from './SheetMenu';
import { SortPanel } from './SortPanel';

export function Panels({ editing }: { editing: Editing }) {
  const { panel, sheet, table, view, columns, closePanel } = useOpenSheet();

  switch (panel?.kind) {
    case 'menu':
      return <SheetMenu onAddFormulaColumn={editing.addFormulaColumn} />;
    case 'sort':
      return <SortPanel />;
    case 'filter':
      return <FilterPanel firstColumn={panel.column} />;
    case 'goTo':
      return <GoToPanel />;
    case 'columns':
      return <ColumnsPanel />;
    case 'flagged':
      return <FlaggedPanel />;
    case 'column':
      return (
        <ColumnMenu
          column={table.columns[panel.column]}
          extraActions={editing.columnActions(panel.column)}
        />
      );
    case 'profile':
      return <ProfilePanel column={table.columns[panel.column]} />;
    case 'cell':
      return (
        <CellMenu
          cell={panel.cell}
          cellLook={editing.cellLook}
          extraActions={editing.cellActions(panel.cell)}
        />
      );
    case 'row':
      return <RowCard row={panel.row} />;
    case 'export':
    case 'share':
      return (
        <ExportSheet
          sheetId={sheet.id}
          view={view}
          shownColumns={columns.map(({ index }) => index)}
          action={panel.kind === 'share' ? 'share' : 'save'}
          onClose={closePanel}
        />
      );
    default:
      return null;
  }
}
