import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Watched } from '../../core/common/Watched';

export interface LayerContent {
  placement: 'bottom' | 'tall' | 'center';
  node: ReactNode;
  /** Out of sight, but keeping its state, while another screen is in front. */
  suspended: boolean;
  onClose(): void;
}

export interface Layer {
  key: number;
  /** Watched apart, so that typing in one layer redraws nothing else. */
  content: Watched<LayerContent>;
  leaving: boolean;
}

export const LEAVE_MS = 160;

/** The open overlays, lowest first. */
class Layers {
  readonly state = new Watched<Layer[]>([]);
  private nextKey = 0;

  open(content: LayerContent): Layer {
    Keyboard.dismiss();

    const layer = {
      key: this.nextKey++,
      content: new Watched(content),
      leaving: false,
    };
    this.state.set([...this.state.get(), layer]);
    return layer;
  }

  update(layer: Layer, content: LayerContent): void {
    const wasSuspended = layer.content.get().suspended;
    layer.content.set(content);

    if (content.suspended !== wasSuspended) {
      this.state.set([...this.state.get()]);
    }
  }

  /** The layer keeps its last content while it fades. */
  close({ key }: Layer): void {
    const { state } = this;
    state.set(
      state
        .get()
        .map(layer =>
          layer.key === key ? { ...layer, leaving: true } : layer,
        ),
    );

    setTimeout(
      () => state.set(state.get().filter(layer => layer.key !== key)),
      LEAVE_MS,
    );
  }
}

export const layers = new Layers();
