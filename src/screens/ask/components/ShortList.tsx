import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../../../components';

const ROWS_PER_STEP = 30;

interface ShortListProps {
  title: string;
  firstCount: number;
  children: ReactElement[];
}

/** A group of rows that starts with its first few. */
export function ShortList({ title, firstCount, children }: ShortListProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(firstCount);

  // A button in place of a single row would save nothing.
  const shown = children.length > limit + 1 ? limit : children.length;
  const more = Math.min(children.length - shown, ROWS_PER_STEP);

  return (
    <RowGroup title={title}>
      {children.slice(0, shown)}
      {more > 0 && (
        <Button
          variant="text"
          label={t('ask.showMore', { more })}
          onPress={() => setLimit(shown + more)}
        />
      )}
    </RowGroup>
  );
}
