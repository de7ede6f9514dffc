import { format } from 'date-fns/format';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, ListCard } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { lastPart } from '../../core/cloud/keys';
import { formatSize } from '../../core/common/format';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import type { ObjectPage, StoredObject } from '../../ports/ObjectStore';
import { NameList } from './NameList';
import { useReturnOnRefusal } from './useCloudNavigation';

interface Props {
  prefix: string;
  onPrefix(prefix: string): void;
  onObject(object: StoredObject): void;
}

/** What lies under one prefix. Key it by the prefix, so that paging restarts. */
export function ObjectList({ prefix, onPrefix, onObject }: Props) {
  const { t } = useTranslation();
  const { pages, ...listing } = usePages(prefix);

  const items = pages.flatMap(({ prefixes, objects }) => [
    ...prefixes.map(key => ({ key, name: lastPart(key), object: null })),
    ...objects.map(object => ({
      key: object.key,
      name: lastPart(object.key),
      object,
    })),
  ]);

  return (
    <NameList
      {...listing}
      items={items}
      filterLabel={t('cloud.objects.filter')}
      empty={
        <EmptyState
          icon="folder-open-outline"
          title={t('cloud.objects.empty')}
          message={t('cloud.objects.emptyHint')}
        />
      }
      renderItem={({ key, name, object }) =>
        object ? (
          <ListCard
            icon="file-table-outline"
            title={name}
            figure={formatSize(object.size)}
            subtitle={
              object.modifiedAt
                ? format(object.modifiedAt, 'd MMM yyyy, HH:mm')
                : undefined
            }
            onPress={() => onObject(object)}
          />
        ) : (
          <ListCard
            icon="folder"
            tone="violet"
            title={name}
            trailing={<Icon name="chevron-right" tone="secondary" />}
            onPress={() => onPrefix(key)}
          />
        )
      }
    />
  );
}

function usePages(prefix: string) {
  const { cloud } = useServices();
  const { connectionId, bucket } = useRouteParams<'CloudObjects'>();
  const [earlier, setEarlier] = useState<ObjectPage[]>([]);

  const { data: pages = earlier, ...query } = useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        const from = earlier.at(-1)?.nextPage ?? null;
        return [
          ...earlier,
          await cloud.list({ connectionId, bucket }, prefix, from, signal),
        ];
      },
      [bucket, cloud, connectionId, earlier, prefix],
    ),
  );
  useReturnOnRefusal(connectionId, query.error);

  const loadMore = pages.at(-1)?.nextPage ? () => setEarlier(pages) : undefined;
  return { ...query, pages, loadMore };
}
