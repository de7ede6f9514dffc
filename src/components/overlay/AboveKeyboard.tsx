import { useSyncExternalStore } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pads its children by as much of the keyboard as rises above the home bar. */
export const AboveKeyboard =
  Platform.OS === 'android' ? AboveAndroidKeyboard : AboveOtherKeyboard;

/**
 * KeyboardAvoidingView knows only of a keyboard that opens after it mounts, and
 * Android says nothing when the focus moves from one field to the next.
 */
function AboveAndroidKeyboard({ style, ...props }: ViewProps) {
  const paddingBottom = useSyncExternalStore(
    onKeyboardChange,
    () => Keyboard.metrics()?.height ?? 0,
  );

  return <View {...props} style={[style, { paddingBottom }]} />;
}

function AboveOtherKeyboard(props: ViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      {...props}
    />
  );
}

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];

  return () => subscriptions.forEach(subscription => subscription.remove());
}
