import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useWatched } from '../../hooks/useWatched';
import { Coverable } from './Coverable';
import { layers } from './layers';
import { LayerView } from './LayerView';

/** Stacks sheets and dialogs above its children, inside the app's own root. */
export function OverlayHost({ children }: PropsWithChildren) {
  const open = useWatched(layers.state);
  const top = open
    .filter(layer => !layer.leaving && !layer.content.get().suspended)
    .pop();

  useDismissKey(!!top, () => top?.content.get().onClose());

  return (
    <>
      <Coverable covered={!!top} style={styles.app}>
        {children}
      </Coverable>
      {open.map(layer => (
        <LayerView key={layer.key} layer={layer} covered={layer !== top} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
