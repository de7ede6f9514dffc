import { useController, type Control } from 'react-hook-form';
import { Chip, Stack, Text } from '../../components';
import type { ReadOptionsForm } from '../../core/importing/readOptionsForm';
import { makeStyles } from '../../theme';

interface OptionChipsProps {
  control: Control<ReadOptionsForm>;
  name: 'separator' | 'quoting' | 'encoding';
  label: string;
  options: { value: string; label: string }[];
}

export function OptionChips({
  control,
  name,
  label,
  options,
}: OptionChipsProps) {
  const { field } = useController({ control, name });

  return (
    <Stack role="group" aria-label={label}>
      <Text variant="captionStrong">{label}</Text>
      <Stack row wrap style={useStyles().chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  chips: { columnGap: spacing.sm },
}));
