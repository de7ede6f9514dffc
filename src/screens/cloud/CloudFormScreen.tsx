import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonList } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { blankForm, PROVIDER_METHODS } from '../../core/cloud/connectionForm';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import { ConnectionEditor } from './ConnectionEditor';

export function CloudFormScreen() {
  const { t } = useTranslation();
  const { connections } = useServices().cloud;
  const { provider, connectionId } = useRouteParams<'CloudForm'>();

  const { data, error, retry } = useQuery(
    useCallback(async () => {
      const blank = blankForm(PROVIDER_METHODS[provider][0]);
      if (!connectionId) {
        return blank;
      }

      const { label, bucket } = connections.get(connectionId);
      return (
        (await connections.form(connectionId)) ?? { ...blank, label, bucket }
      );
    }, [connectionId, connections, provider]),
  );

  if (data) {
    return <ConnectionEditor initial={data} />;
  }

  return (
    <Screen title={t(`cloud.providers.${provider}`)} width="form">
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />}
    </Screen>
  );
}
