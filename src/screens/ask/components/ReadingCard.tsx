import { sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  Checkbox,
  Icon,
  Text,
  Touchable,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { textNotes } from '../../../core/ask/scope/unionColumns';
import { isSavedResult } from '../../../core/ask/scope/savedResults';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useWatched } from '../../../hooks/useWatched';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Sheet } from '../../../ports/records/sheet';
import { makeStyles } from '../../../theme';
import type { Conversation } from '../useConversation';

/** With more sheets than this, the open list would bury the suggestions. */
const MAX_OPEN_SHEETS = 4;

/** What a question will draw on: the sheets, and the model. */
export function ReadingCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sheets, scopeSheetIds, turns, scope } = conversation;

  const [toggled, setToggled] = useState<boolean>();
  const hasRoom = !useIsShortWindow() && sheets.length <= MAX_OPEN_SHEETS;
  const isOpen = toggled ?? (turns.length === 0 && hasRoom);

  const read = sheets.filter(sheet => scopeSheetIds.includes(sheet.id));
  const notReady = sheets.filter(sheet => sheet.status !== 'ready');
  const namesOf = (some: typeof sheets) =>
    some.map(({ name }) => name).join(', ');

  const rows = sum(read, sheet => sheet.rowCount);
  const howMany =
    read.length === sheets.length
      ? t('common.sheets', { count: read.length })
      : t('ask.reading.some', { read: read.length, count: sheets.length });
  const summary =
    isOpen || read.length > MAX_OPEN_SHEETS || read.length === 0
      ? `${howMany} · ${t('common.rows', { count: rows })}`
      : namesOf(read);

  return (
    <>
      <Card flush>
        <Touchable
          aria-expanded={isOpen}
          style={styles.line}
          onPress={() => setToggled(!isOpen)}
        >
          <Text variant="captionStrong">{t('ask.reading.label')}</Text>
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            style={styles.value}
          >
            {summary}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Touchable>

        {isOpen && <SheetTicks conversation={conversation} />}

        <ModelLine />
      </Card>

      {notReady.length > 0 && (
        <Banner
          tone="warning"
          message={t('ask.reading.notReady', { names: namesOf(notReady) })}
        />
      )}
      {scope.data?.tables.flatMap(textNotes).map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
      {read.length === 0 && <Banner message={t('ask.reading.empty')} />}
    </>
  );
}

function SheetTicks({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sheets, scopeSheetIds, setRead } = conversation;

  const readyIds = sheets
    .filter(({ status }) => status === 'ready')
    .map(({ id }) => id);
  const isAll = scopeSheetIds.length === readyIds.length;

  const detailOf = ({ status, rowCount }: Sheet) =>
    status === 'ready'
      ? t('common.rows', { count: rowCount })
      : t(`ask.reading.${status}`);

  return (
    <View style={styles.sheets}>
      {readyIds.length > MAX_OPEN_SHEETS && (
        <Checkbox
          label={t('ask.reading.all')}
          checked={isAll || (scopeSheetIds.length > 0 && 'mixed')}
          style={styles.all}
          onChange={checked => setRead(readyIds, checked)}
        />
      )}

      {sheets.map(sheet => (
        <Checkbox
          key={sheet.id}
          label={sheet.name}
          description={
            isSavedResult(sheet) ? t('ask.reading.saved') : undefined
          }
          checked={scopeSheetIds.includes(sheet.id)}
          disabled={sheet.status !== 'ready'}
          onChange={checked => setRead([sheet.id], checked)}
          trailing={
            <Text variant="caption" tone="secondary">
              {detailOf(sheet)}
            </Text>
          }
        />
      ))}
    </View>
  );
}

function ModelLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { models, ports } = useServices();
  const { kind, modelName } = useWatched(models.config);

  const names = {
    system: ports.models.system.name,
    downloaded: ports.models.downloadable.name,
    server: modelName ?? t('models.kind.server'),
  };

  return (
    <Touchable
      accessibilityHint={t('models.title')}
      style={[styles.line, styles.divided]}
      onPress={() => navigation.navigate('ModelSettings')}
    >
      <Text variant="captionStrong">{t('ask.reading.model')}</Text>
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        style={styles.value}
      >
        {names[kind]}
      </Text>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingLeft: spacing.md,
    paddingRight: spacing.gap,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  all: { borderBottomWidth: 1, borderColor: colors.border },
  value: { flex: 1 },
  sheets: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
