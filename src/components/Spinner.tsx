import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  label?: string;
  color?: string;
}

export function Spinner({ size, label, color }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size={size}
      color={color ?? colors.primary}
    />
  );
}
