import { useEffect } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/hooks';
import { useImports } from './useImports';

/** Imports files that other apps send, whichever screen is in front. */
export function useOpenWith(): void {
  const { documents } = useServices().ports;
  const { importFiles } = useImports(null);
  const navigation = useAppNavigation();
  const toast = useToast();

  useEffect(() => {
    function isProgressShown() {
      const { routes, index } = navigation.getState();
      return navigation.isFocused() || routes[index].name === 'Imports';
    }

    return documents.onOpened(files => {
      if (files.length > 0 && !navigation.isFocused()) {
        navigation.navigate('Imports');
      }
      importFiles(files, isProgressShown).catch(toast.error);
    });
  }, [documents, importFiles, navigation, toast]);
}
