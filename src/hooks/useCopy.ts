import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Copies text and says so. */
export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices().ports;
  const toast = useToast();

  return useCallback(
    text =>
      clipboard
        .copy(text)
        .then(() => toast.show(t('common.copied')), toast.error),
    [clipboard, t, toast],
  );
}
