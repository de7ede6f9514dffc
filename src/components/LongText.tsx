import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

// A block ends at a line break where it can, else at a space, else anywhere.
const BLOCK = /[^]{1,2000}(?:\n|$)|[^]{1,2000} |[^]{1,2000}/gu;

/** iOS draws each Text as one bitmap, and leaves a very tall one blank. */
export function LongText({
  children,
  ...props
}: ComponentProps<typeof Text> & { children: string }) {
  return (
    <View>
      {children.match(BLOCK)?.map((block, index) => (
        <Text key={index} selectable {...props}>
          {block.replace(/\r?\n$/, '')}
        </Text>
      ))}
    </View>
  );
}
