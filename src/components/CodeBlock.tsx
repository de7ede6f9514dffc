import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../hooks/useCopy';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface CodeBlockProps {
  code: string;
  copyable?: boolean;
  /** The same code, laid out and coloured. */
  children?: ReactNode;
}

/** Wraps long lines, so that no part of the code is out of sight. */
export function CodeBlock({ code, copyable, children }: CodeBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();

  return (
    <View style={styles.block}>
      <View style={styles.code}>
        {children ?? (
          <Text selectable variant="mono">
            {code}
          </Text>
        )}
      </View>
      {copyable && (
        <IconButton
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copy(code)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  block: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  code: { flex: 1, minWidth: 0, padding: spacing.gap },
}));
