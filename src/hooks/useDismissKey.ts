import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

interface KeyPress {
  key: string;
  stopPropagation(): void;
}

type Listen = (
  type: 'keydown',
  listener: (event: KeyPress) => void,
  capture: true,
) => void;

declare const window: { addEventListener: Listen };

/** While active, takes Android's back button and the browser's Escape key. */
export function useDismissKey(active: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (active) {
      const listen = Platform.OS === 'web' ? onEscape : onBackButton;
      return listen(() => dismiss());
    }
  }, [active]);
}

function onBackButton(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });

  return () => subscription.remove();
}

const escapeStack: (() => void)[] = [];

/** Like the back button, Escape goes only to whoever asked for it last. */
function onEscape(dismiss: () => void): () => void {
  escapeStack.unshift(dismiss);
  window.addEventListener('keydown', dismissNewest, true);

  return () => {
    escapeStack.splice(escapeStack.indexOf(dismiss), 1);
  };
}

function dismissNewest(event: KeyPress): void {
  if (event.key === 'Escape' && escapeStack.length > 0) {
    event.stopPropagation();
    escapeStack[0]();
  }
}
