import { useImperativeHandle, type Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, FormField, Stack, Switch } from '../../../components';
import { describeFilter } from '../../../core/sheets/filters/describeFilter';
import {
  operandCount,
  testLabel,
  testsFor,
} from '../../../core/sheets/filters/conditions';
import { spacing } from '../../../theme';
import type { PaneProps } from './PaneProps';
import { useConditionForm, type ConditionHandle } from './useConditionForm';

// The decimal pad on iOS has no minus sign, and no pad on Android has a colon.
const KEYBOARDS = {
  text: 'default',
  number: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  date: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
} as const;

export function ConditionPane({
  ref,
  ...props
}: PaneProps & { ref: Ref<ConditionHandle> }) {
  const { column, filters, onChange } = props;
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.filter' });
  const { form, commit, addAnother, isDirty, earlier } =
    useConditionForm(props);
  const [test, negated] = useWatch({
    control: form.control,
    name: ['test', 'negated'],
  });
  useImperativeHandle(ref, () => ({ commit, isDirty }));

  const comparesText =
    test === 'contains' || test === 'startsWith' || column.type === 'bool';
  const kind = comparesText ? 'text' : (column.type as keyof typeof KEYBOARDS);
  const labels = test === 'between' ? [t('from'), t('to')] : [t('value')];
  const examples = {
    text: undefined,
    number: column.isPercent ? t('percentExample') : undefined,
    date: t('dateExample'),
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pane}
    >
      {earlier.map((condition, index) => {
        const label = describeFilter({ ...condition, column: 0 }, [column]);

        return (
          <Chip
            key={index}
            selected
            trailingIcon="close"
            label={label}
            aria-label={t('remove', { label })}
            onPress={() =>
              onChange(filters.filter(other => other !== condition))
            }
          />
        );
      })}

      <Stack row wrap style={styles.tests}>
        {testsFor(column).map(option => (
          <Chip
            key={option}
            label={testLabel(option, negated, column)}
            selected={option === test}
            onPress={() => {
              form.setValue('test', option);
              form.clearErrors();
            }}
          />
        ))}
      </Stack>

      {labels.slice(0, operandCount(test)).map((label, index) => (
        <FormField
          key={index}
          mono
          control={form.control}
          name={`operands.${index}`}
          label={label}
          placeholder={examples[kind]}
          hint={kind === 'date' && column.isUtc ? t('inUtc') : undefined}
          keyboardType={KEYBOARDS[kind]}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}

      <Switch
        label={t('opposite')}
        checked={negated}
        onChange={checked => form.setValue('negated', checked)}
      />
      <Button
        compact
        variant="soft"
        icon="plus"
        label={t('another')}
        onPress={addAnother}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.md,
  },
  tests: { columnGap: 6 },
});
