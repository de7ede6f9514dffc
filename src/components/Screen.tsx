import { useRoute } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, useBottomClearance } from '../navigation/hooks';
import { isTabRoot } from '../navigation/tabs';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

const SPACE_ABOVE_KEYBOARD = 12;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Takes the place of Back. */
  leading?: ReactNode;
  actions?: ReactNode;
}

interface ScreenProps extends Partial<HeaderProps> {
  /** Takes the place of the standard header. */
  header?: ReactNode;
  width?: 'form' | 'list' | 'full';
  /** False gives a bare body, for a screen with its own list or grid. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays above the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title = '',
  header,
  width = 'list',
  scroll = true,
  scrollRef,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();

  const column = [styles.column, width !== 'full' && styles[width]];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom bars, whose room the content already keeps.
      keyboardVerticalOffset={SPACE_ABOVE_KEYBOARD - clearance.paddingBottom}
      style={[styles.screen, safeArea]}
    >
      <View style={column}>
        {header === undefined ? (
          <Header title={title} {...headerProps} />
        ) : (
          header
        )}
      </View>

      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // A screen of nothing but text must scroll by keyboard too.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, !footer && clearance]}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack grow style={column}>
          {children}
        </Stack>
      )}

      {!!footer && (
        <View style={styles.footerBar}>
          <View style={[column, styles.footer, clearance]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isRoot = isTabRoot(useRoute().name);

  const back = !isRoot && (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {leading ?? back}
      <Stack grow>
        <Text
          role="heading"
          variant={isRoot ? 'title' : 'subheading'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Stack row>{actions}</Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  form: { maxWidth: sizes.form },
  list: { maxWidth: sizes.list },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  rootHeader: {
    gap: spacing.gap,
    minHeight: 68,
    paddingHorizontal: spacing.md,
  },
  footerBar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.gap,
  },
}));
