import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { Toast, type ToastContent } from '../components/Toast';
import { Cancelled, userMessage } from '../core/common/errors';

interface Toaster {
  show(message: string, options?: Omit<ToastContent, 'message'>): void;
  /** Words any failure for the user. Cancelled work passes in silence. */
  error(error: unknown): void;
}

const ToastContext = createContext<Toaster>({ show() {}, error() {} });

export function useToast(): Toaster {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [current, setCurrent] = useState<{
    key: number;
    content: ToastContent;
  }>();
  const hide = useCallback(() => setCurrent(undefined), []);

  const toaster = useMemo<Toaster>(() => {
    const show: Toaster['show'] = (message, options) =>
      setCurrent(last => ({
        key: (last?.key ?? 0) + 1,
        content: { message, ...options },
      }));

    return {
      show,
      error(error) {
        if (!(error instanceof Cancelled)) {
          show(userMessage(error), { tone: 'danger' });
        }
      },
    };
  }, []);

  return (
    <ToastContext value={toaster}>
      {children}
      {current && (
        <Toast key={current.key} {...current.content} onDone={hide} />
      )}
    </ToastContext>
  );
}
