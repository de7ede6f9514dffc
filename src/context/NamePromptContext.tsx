import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import { NamePrompt, type NameRequest } from '../components/NamePrompt';

const NamePromptContext = createContext<(request: NameRequest) => void>(
  () => {},
);

/** Asks for the name of a sheet or folder. */
export function useNamePrompt() {
  return useContext(NamePromptContext);
}

export function NamePromptProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<NameRequest | null>(null);

  return (
    <NamePromptContext value={setRequest}>
      {children}
      {request && <NamePrompt {...request} onClose={() => setRequest(null)} />}
    </NamePromptContext>
  );
}
