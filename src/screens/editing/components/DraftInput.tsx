import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton, Input } from '../../../components';
import { typingAtEnd, withText } from '../../../core/formulas/writing/typing';
import { useOpenSheet } from '../../sheet/SheetContext';
import type { Draft, Drafting } from '../useDraft';

interface DraftInputProps {
  draft: Draft;
  drafting: Drafting;
  onSubmit(): void;
}

export function DraftInput({ draft, drafting, onSubmit }: DraftInputProps) {
  const { t } = useTranslation();
  const { table } = useOpenSheet();
  const input = useRef<TextInput>(null);
  const { text, start, end, target, insertions } = draft;

  // The caret is set only after an insertion. Holding it all the time fights the keyboard.
  const [released, setReleased] = useState(-1);
  useEffect(() => {
    input.current?.focus();

    const frame = requestAnimationFrame(() => {
      // A menu that has just closed hands the focus back to its own button.
      input.current?.focus();
      setReleased(insertions);
    });
    return () => cancelAnimationFrame(frame);
  }, [insertions]);

  const isFormula = text.startsWith('=');
  const type =
    target.kind === 'cell' && table.columns[target.cell.column]?.type;
  const isNumeric = !isFormula && (type === 'number' || type === 'date');

  const formulaButton = !isFormula && (
    <IconButton
      icon="function-variant"
      tone="primary"
      label={t('editing.startFormula')}
      onPress={() =>
        drafting.insert(typingAtEnd(drafting.isChanged ? `=${text}` : '='))
      }
    />
  );

  return (
    <Input
      ref={input}
      mono
      autoFocus
      label={t(
        target.kind === 'cell' ? 'editing.input' : 'editing.column.input',
      )}
      placeholder={t('editing.placeholder')}
      value={text}
      selection={released === insertions ? undefined : { start, end }}
      multiline={!!draft.original?.includes('\n')}
      invalid={!!draft.error}
      keyboardType={isNumeric ? 'numbers-and-punctuation' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      enterKeyHint="done"
      blurOnSubmit={false}
      onChangeText={typed =>
        drafting.patch({ ...withText(draft, typed), error: null })
      }
      onSelectionChange={({ nativeEvent }) =>
        drafting.patch(nativeEvent.selection)
      }
      onSubmitEditing={onSubmit}
      trailing={formulaButton}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
