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

declare const window: { addEventListener: Listen; removeEventListener: Listen };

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

function onEscape(dismiss: () => void): () => void {
  const listener = (event: KeyPress) => {
    if (event.key === 'Escape') {
      event.stopPropagation();
      dismiss();
    }
  };

  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
