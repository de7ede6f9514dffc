import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  IconButton,
  Spinner,
  Stack,
  Text,
  useConfirmDiscard,
} from '../../../components';
import { formatAddress } from '../../../core/editing/address';
import { useDismissKey } from '../../../hooks/useDismissKey';
import { makeStyles } from '../../../theme';
import type { Draft, Drafting } from '../useDraft';
import { AddressTag } from './AddressTag';
import { ColumnPreview } from './ColumnPreview';
import { DraftInput } from './DraftInput';
import { FormulaHelp } from './FormulaHelp';

interface DraftBarProps {
  draft: Draft;
  drafting: Drafting;
  onCommit(options?: { movesDown: boolean }): void;
}

/** Above its keyboard, a phone on its side has room for one line. */
const SHORT_WINDOW = 480;

/** The formula bar while typing. It sits on the keyboard. */
export function DraftBar({ draft, drafting, onCommit }: DraftBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const { target, error } = draft;

  useDismissKey(true, async () => {
    if (!drafting.isChanged || (await confirmDiscard())) {
      drafting.close();
    }
  });

  const isFilling = draft.isSaving && target.kind === 'column';
  const help = draft.text.startsWith('=') && !isFilling && (
    <FormulaHelp typing={draft} oneLine={isShort} onInsert={drafting.insert} />
  );

  return (
    <View>
      {target.kind === 'column' && !isShort && (
        <ColumnPreview column={target.column} formula={draft.text} />
      )}
      {!!error && (
        <Text role="alert" variant="caption" tone="danger" style={styles.error}>
          {error}
        </Text>
      )}

      <Stack row>
        <Stack row grow gap="sm" style={styles.line}>
          {target.kind === 'cell' && (
            <AddressTag
              address={formatAddress({
                row: target.cell.row,
                col: target.cell.column,
              })}
            />
          )}
          <DraftInput
            draft={draft}
            drafting={drafting}
            onSubmit={() => onCommit({ movesDown: true })}
          />
          <Stack row>
            <IconButton
              icon="close"
              variant="soft"
              label={t('editing.cancel')}
              onPress={drafting.close}
            />
            {draft.isSaving ? (
              <Stack center style={styles.busy}>
                <Spinner label={t('editing.saving')} />
              </Stack>
            ) : (
              <IconButton
                icon="check"
                variant="solid"
                label={t(
                  target.kind === 'cell'
                    ? 'editing.save'
                    : 'editing.column.save',
                )}
                onPress={() => onCommit()}
              />
            )}
          </Stack>
        </Stack>
        {isShort && help && <View style={styles.beside}>{help}</View>}
      </Stack>

      {!isShort && help && <View style={styles.below}>{help}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  line: {
    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  beside: { width: '42%' },
  below: { paddingBottom: spacing.xs },
  busy: { width: sizes.target },
  error: { paddingHorizontal: spacing.gap, paddingTop: spacing.sm },
}));
