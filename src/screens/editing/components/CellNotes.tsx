import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, SegmentedControl, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { isErrorCode } from '../../../core/formulas/faults';
import {
  AUTO_FUNCTIONS,
  autoFunctionOf,
  withAutoFunction,
} from '../../../core/formulas/writing/autoSum';
import { useQuery } from '../../../hooks/useQuery';
import type { CellEdit } from '../../../ports/records/edit';
import { sizes, spacing } from '../../../theme';
import type { CellContents } from '../useCellReader';
import { useTotalsOtherRows } from '../useTotalsOtherRows';

/** Above the formula bar: why a cell shows an error, and the other kinds of total. */
export function CellNotes({ contents }: { contents: CellContents }) {
  const { t } = useTranslation();
  const error = useCellError(contents);
  const totalsOtherRows = useTotalsOtherRows();
  const isOfOtherRows = !!contents.edit && totalsOtherRows(contents.edit);

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          title={error.code}
          message={error.reason}
          style={styles.note}
        />
      )}
      {(isOfOtherRows || contents.formula?.isFromOtherView) && (
        <Banner
          message={t(isOfOtherRows ? 'editing.otherRows' : 'editing.otherView')}
          style={styles.note}
        />
      )}
      {contents.edit && <TotalKinds edit={contents.edit} />}
    </>
  );
}

function TotalKinds({ edit }: { edit: CellEdit }) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const toast = useToast();

  const formula = edit.formula ?? '';
  const current = autoFunctionOf(formula);

  return (
    current && (
      <View style={styles.note}>
        <SegmentedControl
          label={t('editing.autoSum.choice')}
          options={AUTO_FUNCTIONS.map(value => ({
            value,
            label: t(`editing.autoSum.${value}`),
          }))}
          value={current}
          onChange={name =>
            editor
              .reword(edit, withAutoFunction(formula, name))
              .catch(toast.error)
          }
        />
      </View>
    )
  );
}

/** A formula column stores only an error's code, so its row is worked out again. */
function useCellError({ column, sourceRow, text, edit }: CellContents) {
  const { editor } = useServices();

  const explain = useCallback(
    async (signal: AbortSignal) =>
      column &&
      (await editor.columns.sample(column, [sourceRow], signal))[0]?.typed,
    [editor, column, sourceRow],
  );
  const { data } = useQuery(isErrorCode(text) ? explain : null);

  const value = edit?.typed ?? data;
  return value?.kind === 'error' ? value : null;
}

const styles = StyleSheet.create({
  note: {
    maxWidth: sizes.form,
    marginHorizontal: spacing.gap,
    marginTop: spacing.sm,
  },
});
