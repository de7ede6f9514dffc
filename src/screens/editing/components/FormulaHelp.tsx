import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import {
  insertText,
  openCall,
  suggestionsFor,
  type OpenCall,
  type Suggestion,
  type Typing,
} from '../../../core/formulas/writing/typing';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../../sheet/SheetContext';
import { Key, Strip } from './Keys';

interface FormulaHelpProps {
  typing: Typing;
  /** Suggestions then take the place of the keys. */
  oneLine: boolean;
  onInsert(typing: Typing): void;
}

const KEYS = [
  { name: 'open', text: '(' },
  { name: 'close', text: ')' },
  { name: 'comma', text: ',' },
  { name: 'plus', text: '+' },
  { name: 'minus', text: '-', face: '−' },
  { name: 'times', text: '*', face: '×' },
  { name: 'divide', text: '/', face: '÷' },
  { name: 'quote', text: '"' },
  { name: 'equals', text: '=' },
  { name: 'greater', text: '>' },
  { name: 'less', text: '<' },
  { name: 'colon', text: ':' },
  { name: 'join', text: '&' },
  { name: 'dollar', text: '$' },
  { name: 'percent', text: '%' },
  { name: 'power', text: '^' },
] as const;

/** Suggestions or the open function's arguments, over a row of operator keys. */
export function FormulaHelp({ typing, oneLine, onInsert }: FormulaHelpProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { library } = useServices();
  const { sheet } = useOpenSheet();

  const neighbours = library
    .sheetsIn(sheet.folderId)
    .filter(({ id }) => id !== sheet.id);
  const suggestions = suggestionsFor(typing, [
    ...new Set(neighbours.map(({ name }) => name)),
  ]);
  const call = openCall(typing);

  return (
    <>
      {suggestions.length > 0 && (
        <Strip>
          {suggestions.map(suggestion => (
            <SuggestionKey
              key={suggestion.accepted.text}
              suggestion={suggestion}
              onInsert={onInsert}
            />
          ))}
        </Strip>
      )}
      {suggestions.length === 0 && !oneLine && (
        <Strip>
          {call ? (
            <CallHint {...call} />
          ) : (
            <Text variant="caption" tone="secondary" style={styles.hint}>
              {t('editing.tapHint')}
            </Text>
          )}
        </Strip>
      )}
      {(suggestions.length === 0 || !oneLine) && (
        <Strip>
          {KEYS.map(key => (
            <Key
              key={key.name}
              label={t(`editing.keys.${key.name}`)}
              onPress={() => onInsert(insertText(typing, key.text))}
            >
              <Text style={styles.face}>
                {'face' in key ? key.face : key.text}
              </Text>
            </Key>
          ))}
        </Strip>
      )}
    </>
  );
}

function SuggestionKey({
  suggestion: { name, signature, accepted },
  onInsert,
}: {
  suggestion: Suggestion;
  onInsert(typing: Typing): void;
}) {
  const styles = useStyles();

  return (
    <Key tinted label={name} onPress={() => onInsert(accepted)}>
      {signature === null && (
        <Icon name="table-large" size={16} tone="primary" />
      )}
      <Text variant="mono" tone="secondary" numberOfLines={1}>
        <Text variant="mono" tone="primary" style={styles.strong}>
          {name}
        </Text>
        {signature !== null && `(${signature})`}
      </Text>
    </Key>
  );
}

function CallHint({ name, argumentNames, current }: OpenCall) {
  const styles = useStyles();

  return (
    <Text role="status" variant="mono" tone="secondary" style={styles.hint}>
      {name}(
      {argumentNames.map((argument, index) => (
        <Fragment key={argument}>
          {index > 0 && ', '}
          {index === current ? (
            <Text variant="mono" tone="primary" style={styles.current}>
              {argument}
            </Text>
          ) : (
            argument
          )}
        </Fragment>
      ))}
      )
    </Text>
  );
}

const useStyles = makeStyles(({ fonts, spacing, typography }) => ({
  face: { fontFamily: fonts.monoMedium, fontSize: typography.heading.fontSize },
  strong: { fontFamily: fonts.monoMedium },
  current: { fontFamily: fonts.monoMedium, textDecorationLine: 'underline' },
  hint: { paddingHorizontal: spacing.xs },
}));
