import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Skeleton, Stack } from '../../../components';
import { FeedFailure } from '../../../components/grid/TableGrid';
import { useServices } from '../../../context/ServicesContext';
import { formatCount } from '../../../core/common/format';
import type { ColumnProfile } from '../../../core/sheets/columnProfile';
import { useQuery } from '../../../hooks/useQuery';
import type { Column } from '../../../ports/records/sheet';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../SheetContext';
import { Figure } from './Figure';
import { CommonestValues, Histogram } from './Histogram';

export function ProfilePanel({ column: { index, name } }: { column: Column }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sheets } = useServices();
  const {
    sheet,
    view: { filters },
    isPartial,
    closePanel,
  } = useOpenSheet();

  const { data, error, retry } = useQuery(
    useCallback(
      async (signal: AbortSignal) => ({
        ...(await sheets.profile(sheet.id, { column: index, filters }, signal)),
        isPartial,
      }),
      [sheets, sheet.id, index, filters, isPartial],
    ),
  );

  const amount = data
    ? t(filters.length > 0 ? 'sheet.profile.filteredRows' : 'common.rows', {
        count: data.rows,
      })
    : t('sheet.profile.reading');
  const Spread = data?.mean === null ? CommonestValues : Histogram;

  return (
    <BottomSheet
      title={name}
      subtitle={data?.isPartial ? t('sheet.soFar', { amount }) : amount}
      onClose={closePanel}
    >
      {!!error && <FeedFailure error={error} onRetry={retry} />}
      {!data && !error && (
        <>
          <Skeleton width="100%" height={150} />
          <Skeleton width="100%" height={190} />
        </>
      )}
      {data && data.histogram.length > 0 && <Spread bins={data.histogram} />}
      {data && (
        <Stack row wrap gap="sm" tabIndex={0} style={styles.figures}>
          {figuresOf(data).map(
            ([figure, value]) =>
              value !== null && (
                <Figure
                  key={figure}
                  label={t(`sheet.profile.${figure}`)}
                  value={value}
                  style={styles.figure}
                />
              ),
          )}
        </Stack>
      )}
    </BottomSheet>
  );
}

function figuresOf(profile: ColumnProfile) {
  return [
    ['min', profile.min],
    ['max', profile.max],
    ['mean', profile.mean],
    ['median', profile.median],
    ['distinct', formatCount(profile.distinct)],
    ['blanks', formatCount(profile.blanks)],
    ['mistyped', profile.mistyped > 0 ? formatCount(profile.mistyped) : null],
  ] as const;
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceAlt,
  },
}));
