import { useEffect, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Refusal } from '../../core/cloud/failures';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { CloudConnection } from '../../ports/records/cloud';

/** Moves between the cloud screens, keeping the folder that imports go to. */
export function useCloudNavigation() {
  const { connections } = useServices().cloud;
  const navigation = useAppNavigation();
  const { folderId } = useRouteParams<'Cloud'>();

  return useMemo(
    () => ({
      browse(
        { id, bucket }: Pick<CloudConnection, 'id' | 'bucket'>,
        how: 'push' | 'replace' = 'push',
      ) {
        const params = { folderId, connectionId: id };

        if (bucket) {
          navigation[how]('CloudObjects', { ...params, bucket });
        } else {
          navigation[how]('CloudBuckets', params);
        }
      },

      edit(connectionId: string, how: 'push' | 'replace', refusal?: Refusal) {
        if (navigation.isFocused()) {
          const { provider } = connections.get(connectionId);
          navigation[how]('CloudForm', {
            folderId,
            provider,
            connectionId,
            refusal: refusal?.message,
          });
        }
      },
    }),
    [connections, folderId, navigation],
  );
}

/** Returns to the credential form when the error is the provider's refusal. */
export function useReturnOnRefusal(connectionId: string, error: unknown): void {
  const { edit } = useCloudNavigation();

  useEffect(() => {
    if (error instanceof Refusal) {
      edit(connectionId, 'replace', error);
    }
  }, [connectionId, edit, error]);
}
