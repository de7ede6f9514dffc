import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Stack, Text } from '../../../components';
import { readableName } from '../../../core/ask/scope/identifiers';
import { mainTables, type ScopeTable } from '../../../core/ask/scope/Scope';
import { makeStyles } from '../../../theme';

const NAMES_PER_STEP = 24;

interface NamePaletteProps {
  tables: ScopeTable[];
  /** Given the name as SQL, quoted where it must be. */
  onPick(sql: string): void;
}

/** Table and column names to tap, since they are slow to type on a phone. */
export const NamePalette = memo(function ({
  tables,
  onPick,
}: NamePaletteProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="gap">
      <Text role="heading" variant="captionStrong">
        {t('ask.editor.tables')}
      </Text>
      {mainTables(tables).map(table => (
        <TableNames
          key={table.name}
          table={table}
          onPick={name => onPick(readableName(name))}
        />
      ))}
    </Stack>
  );
});

interface TableNamesProps {
  table: ScopeTable;
  onPick(name: string): void;
}

function TableNames({ table, onPick }: TableNamesProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(NAMES_PER_STEP);

  const names = [
    { name: table.name, isTable: true },
    ...table.columns.map(({ name }) => ({ name, isTable: false })),
    ...table.unionOf.map(name => ({ name, isTable: true })),
  ];
  const more = Math.min(names.length - limit, NAMES_PER_STEP);

  return (
    <Stack
      row
      wrap
      role="group"
      aria-label={table.name}
      style={useStyles().group}
    >
      {names.slice(0, limit).map(({ name, isTable }, at) => (
        <Chip
          key={at}
          label={name}
          icon={isTable ? 'table-large' : undefined}
          onPress={() => onPick(name)}
        />
      ))}
      {more > 0 && (
        <Button
          compact
          variant="text"
          label={t('ask.showMore', { more })}
          onPress={() => setLimit(limit + more)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  group: {
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.highlight,
  },
}));
