import { useTranslation } from 'react-i18next';
import { Button, Stack } from '../../../components';

export function ResetAndApply({
  onReset,
  onApply,
}: {
  onReset(): void;
  onApply(): void;
}) {
  const { t } = useTranslation();

  return (
    <Stack row gap="gap">
      <Button
        flex={1}
        variant="outline"
        label={t('sheet.reset')}
        onPress={onReset}
      />
      <Button flex={2} label={t('sheet.apply')} onPress={onApply} />
    </Stack>
  );
}
