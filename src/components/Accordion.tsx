import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Rows';
import { Stack } from './Stack';

interface AccordionProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function Accordion({
  title,
  initiallyOpen = false,
  children,
  ...row
}: AccordionProps) {
  const [open, setOpen] = useState(initiallyOpen);

  return (
    <Card flush>
      <Row
        {...row}
        label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
      />
      {open && (
        <Stack gap="sm" style={styles.body}>
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md, paddingTop: 0 },
});
