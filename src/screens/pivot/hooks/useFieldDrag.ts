import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  fieldsIn,
  placeField,
  removeField,
  ZONES,
  type Place,
  type Zone,
} from '../../../core/pivots/layout';
import type { PivotLayout } from '../../../ports/records/pivot';
import {
  dropTarget,
  type Frame,
  type Spot,
  type ZoneFrames,
} from '../dropTarget';
import type { Field } from '../Field';

export type FieldDrag = ReturnType<typeof useFieldDrag>;

/** Where things stood, in the window, when a drag began. */
interface Scene {
  root: Frame;
  chip: Frame;
  zones: ZoneFrames[];
}

/** Carries a chip between the zones. A finger's spot is given within its chip. */
export function useFieldDrag(
  layout: PivotLayout,
  onChange: (layout: PivotLayout) => void,
) {
  const [views] = useState(() => new Map<string, View | null>());
  const scene = useRef<Promise<Scene> | null>(null);
  const finger = useSharedValue<Spot>({ x: 0, y: 0 });

  const [field, setField] = useState<Field | null>(null);
  const [target, setTarget] = useState<Place | null>(null);

  async function measureScene(chip: View | null): Promise<Scene> {
    const zones = ZONES.map(async zone => ({
      zone,
      frame: await frameOf(views.get(keyOf(zone))),
      chips: await Promise.all(
        fieldsIn(layout, zone).map((_, at) =>
          frameOf(views.get(keyOf(zone, at))),
        ),
      ),
    }));

    return {
      root: await frameOf(views.get(keyOf('root'))),
      chip: await frameOf(chip),
      zones: await Promise.all(zones),
    };
  }

  async function follow({ x, y }: Spot): Promise<Place | null> {
    const measured = await scene.current;
    if (!measured) {
      return null;
    }

    const { root, chip, zones } = measured;
    finger.set({ x: chip.x + x - root.x, y: chip.y + y - root.y });
    return dropTarget(zones, { x: chip.x + x, y: chip.y + y });
  }

  return {
    field,
    target,
    finger,

    /** The `ref` of the builder, of a zone or of a chip in a zone. */
    track: (part: Zone | 'root', index?: number) => (view: View | null) => {
      views.set(keyOf(part, index), view);
    },

    lift(chip: View | null) {
      scene.current = measureScene(chip);
    },

    async move(moved: Field, spot: Spot) {
      const next = await follow(spot);

      setField(current => current ?? moved);
      setTarget(current => (isSamePlace(current, next) ? current : next));
    },

    /** Without a spot, the drag was cancelled. Dropped outside, a field is removed. */
    async drop({ column, place }: Field, spot: Spot | null) {
      const to = await follow(spot ?? { x: 0, y: 0 });

      setField(null);
      setTarget(null);

      if (spot && to) {
        onChange(placeField(layout, column, to, place));
      } else if (spot && place) {
        onChange(removeField(layout, place));
      }
    },
  };
}

export function isSamePlace(a?: Place | null, b?: Place | null): boolean {
  return a?.zone === b?.zone && a?.index === b?.index;
}

function keyOf(part: Zone | 'root', index?: number): string {
  return [part, index].join(' ');
}

function frameOf(view: View | null | undefined): Promise<Frame> {
  return new Promise(resolve =>
    view
      ? view.measureInWindow((x, y, width, height) =>
          resolve({ x, y, width, height }),
        )
      : resolve({ x: 0, y: 0, width: 0, height: 0 }),
  );
}
