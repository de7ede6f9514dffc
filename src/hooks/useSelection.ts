import { useMemo, useState } from 'react';

/** A set of ids that the user ticks. */
export function useSelection(initial: string[] = []) {
  const [ids, setIds] = useState<ReadonlySet<string>>(() => new Set(initial));

  const actions = useMemo(
    () => ({
      select: (chosen: string[]) => setIds(new Set(chosen)),
      toggle: (id: string) =>
        setIds(current => {
          const next = new Set(current);
          return next.delete(id) ? next : next.add(id);
        }),
    }),
    [],
  );

  return { ids, ...actions };
}
