import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../core/services';
import { mirrorSlice } from './slice/mirrorSlice';
import { preferencesSlice } from './slice/preferencesSlice';

export function createAppStore(services: Services) {
  const library = mirrorSlice('library', services.library.state);
  const imports = mirrorSlice('imports', services.imports.state);
  const downloads = mirrorSlice('downloads', services.downloads.state);
  const plan = mirrorSlice('plan', services.plans.state);
  const preferences = persistReducer(
    { key: 'preferences', storage: services.ports.settings },
    preferencesSlice.reducer,
  );

  const store = configureStore({
    reducer: {
      library: library.reducer,
      imports: imports.reducer,
      downloads: downloads.reducer,
      plan: plan.reducer,
      preferences,
    },
    // Both checks would walk the whole library on every imported chunk.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });

  for (const slice of [library, imports, downloads, plan]) {
    slice.follow(store.dispatch);
  }

  return { store, persistor: persistStore(store) };
}

type AppStore = ReturnType<typeof createAppStore>['store'];

export type AppState = ReturnType<AppStore['getState']>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
