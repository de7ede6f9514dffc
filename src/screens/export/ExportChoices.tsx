import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListCard,
  Mark,
  SegmentedControl,
  Stack,
  Text,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import type {
  ExportFormat,
  ExportRequest,
} from '../../core/exporting/Exporter';
import { useIsSideways } from '../../hooks/useIsShortWindow';
import { useQuery } from '../../hooks/useQuery';

export type ExportScope = 'wholeSheet' | 'currentView';

const SCOPES = [
  { value: 'wholeSheet', icon: 'table-large' },
  { value: 'currentView', icon: 'filter-variant' },
] as const;

const FORMATS = [
  { format: 'csv', icon: 'file-delimited-outline', tone: 'primary' },
  { format: 'xlsx', icon: 'file-excel-outline', tone: 'success' },
] as const;

interface ExportChoicesProps {
  request: ExportRequest;
  scope: ExportScope;
  onScope(scope: ExportScope): void;
  onFormat(format: ExportFormat): void;
}

export function ExportChoices({
  request,
  scope,
  onScope,
  onFormat,
}: ExportChoicesProps) {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { sheetId, view, columns } = request;
  const isSideways = useIsSideways();

  const { data: size, loading } = useQuery(
    useCallback(
      (signal: AbortSignal) =>
        exporter.measure({ sheetId, view, columns }, signal),
      [exporter, sheetId, view, columns],
    ),
  );

  const isArranged = !view || view.sort.length + view.filters.length > 0;
  const hasChoice =
    isArranged || (columns?.length ?? 0) < (size?.sheetColumns ?? 0);

  const summary =
    size &&
    t('export.size', {
      rows: t('common.rows', { count: size.rows }),
      count: size.columns,
    });

  return (
    <>
      {hasChoice && (
        <SegmentedControl
          label={t('export.scope')}
          options={SCOPES.map(option => ({
            ...option,
            label: t(`export.${option.value}`),
          }))}
          value={scope}
          onChange={onScope}
        />
      )}

      <Text
        variant="captionStrong"
        tone={loading ? 'secondary' : 'success'}
        aria-live="polite"
      >
        {loading ? t('export.counting') : summary}
      </Text>

      <Stack
        row={isSideways}
        gap="sm"
        role="radiogroup"
        aria-label={t('export.format')}
      >
        {FORMATS.map(({ format, ...look }) => (
          <Stack key={format} grow={isSideways}>
            <ListCard
              {...look}
              role="radio"
              aria-checked={format === request.format}
              selected={format === request.format}
              title={t(`export.formats.${format}`)}
              subtitle={isSideways ? undefined : t(`export.about.${format}`)}
              trailing={
                <Mark kind="radio" checked={format === request.format} />
              }
              onPress={() => onFormat(format)}
            />
          </Stack>
        ))}
      </Stack>

      {request.format === 'xlsx' && size && size.tabs > 1 && (
        <Banner message={t('export.tabs', { count: size.tabs })} />
      )}
    </>
  );
}
