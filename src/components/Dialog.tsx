import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './overlay/Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

export interface DialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  /** With an icon, the words are centred below it. */
  icon?: IconName;
  tone?: Tone;
  /** The buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  icon,
  tone,
  footer,
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const align = icon && 'center';

  if (!visible) {
    return null;
  }

  return (
    <Overlay placement="center" onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && (
            <Stack center>
              <IconTile icon={icon} tone={tone} size={64} round />
            </Stack>
          )}
          <Stack gap="xs">
            <Text
              role="heading"
              variant="heading"
              align={align}
              numberOfLines={3}
            >
              {title}
            </Text>
            {!!message && (
              <Text tone="secondary" align={align}>
                {message}
              </Text>
            )}
          </Stack>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  dialog: {
    flexShrink: 1,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.edge },
  footer: { gap: spacing.sm, padding: spacing.edge, paddingTop: 0 },
}));
