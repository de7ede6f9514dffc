import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue, ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, useTheme } from '../theme';
import { Card } from './Card';
import { Stack } from './Stack';

export function Pulse({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(0.3);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.7, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View {...props} style={[style, pulse]} />;
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.button,
}: SkeletonProps) {
  const backgroundColor = useTheme().colors.skeleton;

  return (
    <Pulse style={{ width, height, borderRadius: radius, backgroundColor }} />
  );
}

/** Stands in for a list of cards. */
export function SkeletonList({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="sm"
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Stack row gap="gap">
            <Skeleton width={36} height={36} />
            <Stack grow gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="35%" />
            </Stack>
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}
