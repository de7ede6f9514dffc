import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/hooks';
import { useImports } from '../importing/useImports';

/** Every way to bring data into a folder, or into the Library for null. */
export function useWaysIn(folderId: string | null) {
  const { plans } = useServices();
  const { navigate } = useAppNavigation();
  const { pickFiles, pickFolder } = useImports(folderId);

  return {
    pickFiles,
    pickFolder,
    openLink: () => navigate('WebLink', { folderId }),
    openSamples: () => navigate('Samples', { folderId }),

    async openCloud() {
      if (await plans.require({ feature: 'cloud' })) {
        navigate('Cloud', { folderId });
      }
    },
  };
}
