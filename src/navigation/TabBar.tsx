import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { makeStyles, sizes, useTheme } from '../theme';
import { isTabRoot, TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  const screen = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (screen && !isTabRoot(screen)) {
    return null;
  }

  return (
    <View
      style={[
        styles.frame,
        { paddingBottom: insets.bottom + sizes.tabBarInset },
      ]}
    >
      <View style={styles.ground} />
      <View role="tablist" style={styles.bar}>
        {TABS.map((tab, index) => {
          const selected = index === state.index;
          const tone = selected ? tab.tone : 'secondary';

          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-label={t(tab.label)}
              aria-selected={selected}
              onPress={() => navigation.navigate(tab.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  selected && { backgroundColor: tones[tab.tone].soft },
                ]}
              >
                <Icon
                  name={selected ? tab.activeIcon : tab.icon}
                  size={22}
                  tone={tone}
                />
              </View>
              <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.5}>
                {t(tab.label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: sizes.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Keeps slivers of scrolled content from showing below the bar.
  ground: {
    position: 'absolute',
    top: sizes.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 0 20px 16px ${colors.background}`,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 420,
    height: sizes.tabBar,
    borderWidth: 1,
    borderRadius: radii.group,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.group,
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
}));
