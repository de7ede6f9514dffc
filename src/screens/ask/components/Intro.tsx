import { Stack, Text } from '../../../components';
import { Orb } from './Orb';

export function Intro({
  headline,
  message,
}: {
  headline: string;
  message: string;
}) {
  return (
    <Stack row gap="gap">
      <Orb size={76} />
      <Stack grow>
        <Text role="heading" variant="subheading">
          {headline}
        </Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}
