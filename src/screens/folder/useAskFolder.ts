import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/hooks';

/** Opens Ask on a folder, by way of Upgrade if the plan lacks it. */
export function useAskFolder(): (folderId: string) => Promise<void> {
  const { plans } = useServices();
  const navigation = useAppNavigation();

  return async folderId => {
    if (await plans.require({ feature: 'ask' })) {
      navigation.navigate('Ask', { folderId });
    }
  };
}
