import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSideways } from '../hooks/useIsShortWindow';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface BottomSheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** Beside Close. */
  actions?: ReactNode;
  /** As tall and wide as it may be, whatever it holds. */
  tall?: boolean;
  /** False gives a bare body, for a sheet with its own list. */
  scroll?: boolean;
  /** In a tall sheet on a phone on its side, it moves up beside the title. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function BottomSheet({
  visible = true,
  title,
  subtitle,
  actions,
  tall,
  scroll = true,
  footer,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isFooterAbove = useIsSideways() && tall && !!footer;

  if (!visible) {
    return null;
  }

  return (
    <Overlay placement={tall ? 'tall' : 'bottom'} onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom }]}
      >
        <View style={styles.grabber} />
        <Stack row style={styles.header}>
          <Stack grow>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {isFooterAbove && <View style={styles.footerAbove}>{footer}</View>}
          {actions}
          <IconButton
            variant="soft"
            icon="close"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </Stack>

        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}

        {!!footer && !isFooterAbove && (
          <View style={styles.footer}>{footer}</View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  header: {
    paddingLeft: spacing.edge,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.xs,
    paddingBottom: spacing.edge,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  footerAbove: { width: 320, marginHorizontal: spacing.gap },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
