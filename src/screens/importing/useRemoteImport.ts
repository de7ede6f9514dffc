import { CommonActions } from '@react-navigation/native';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { RemoteFile } from '../../core/remote/Remote';
import { useAppNavigation } from '../../navigation/hooks';
import type { SampleDataset } from '../../ports/SampleDataset';
import { openImported, whenOpenable } from './openImported';

type Imported = Awaited<ReturnType<typeof whenOpenable>>;

/** Back from what was imported leads to the library, not through these. */
const WAYS_IN = [
  'Guide',
  'Samples',
  'WebLink',
  'Cloud',
  'CloudBuckets',
  'CloudObjects',
];

/** Downloads and imports, then opens the result if the user is still waiting. */
export function useRemoteImport(folderId: string | null) {
  const services = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();

  function show(imported: Imported): void {
    if (!imported || !navigation.isFocused()) {
      return;
    }

    openImported(navigation, imported);
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => !WAYS_IN.includes(name));
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  async function importFile(file: RemoteFile): Promise<void> {
    const started = await services.remote.import(file, async () => folderId);
    show(started && (await whenOpenable(services, started)));
  }

  async function importSamples(samples: SampleDataset[]): Promise<void> {
    const results = await Promise.all(
      samples.map(sample => services.remote.importSample(sample, folderId)),
    );
    show(results.length === 1 ? results[0] : null);
  }

  return {
    show,
    importFile: (file: RemoteFile) => importFile(file).catch(toast.error),
    importSamples: (samples: SampleDataset[]) =>
      importSamples(samples).catch(toast.error),
  };
}
