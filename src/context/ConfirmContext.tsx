import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog, type DialogProps } from '../components/Dialog';

interface Question extends Pick<
  DialogProps,
  'title' | 'message' | 'icon' | 'tone'
> {
  confirmLabel: string;
  cancelLabel?: string;
}

interface Asked extends Question {
  resolve(confirmed: boolean): void;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

/** Asks whether typed text may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      icon: 'pencil-off-outline',
      tone: 'danger',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [[asked], setQueue] = useState<Asked[]>([]);

  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve =>
        setQueue(queue => [...queue, { ...question, resolve }]),
      ),
    [],
  );

  function answer(confirmed: boolean) {
    setQueue(queue => queue.filter(other => other !== asked));
    asked.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          icon="help-circle-outline"
          {...asked}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                tone={asked.tone}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="soft"
                tone="neutral"
                label={asked.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </>
          }
        />
      )}
    </ConfirmContext>
  );
}
