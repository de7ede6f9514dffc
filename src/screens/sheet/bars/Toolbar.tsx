import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';
import type { Tool } from './useTools';

/** All eight fit 360 points. With larger text, the bar scrolls. */
export function Toolbar({ tools }: { tools: Tool[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const hasLargeText = useWindowDimensions().fontScale > 1;

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('sheet.tools.all')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tools}
    >
      {tools.map(({ label, icon, tone, isOn, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={[styles.tool, hasLargeText && styles.paddedTool]}
        >
          <View style={[styles.icon, isOn && styles.on]}>
            <Icon
              name={icon}
              size={22}
              tone={isOn ? 'primary' : 'neutral'}
              color={tone && tones[tone].solid}
            />
          </View>
          <Text
            variant="micro"
            tone={isOn ? 'primary' : 'secondary'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ fonts, radii, sizes, spacing, tones }) => ({
  bar: { flexGrow: 0 },
  tools: { flexGrow: 1, justifyContent: 'center' },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.target,
    maxWidth: 2 * sizes.button,
    paddingTop: 6,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
  },
  paddedTool: { paddingHorizontal: spacing.sm },
  icon: {
    alignItems: 'center',
    width: spacing.xxl,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  on: { backgroundColor: tones.primary.soft },
  label: { fontFamily: fonts.medium },
}));
