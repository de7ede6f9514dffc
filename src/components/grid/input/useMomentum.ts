import { useMemo } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from '../layout/numbers';
import type { Scroll } from './useScroll';

// Carries a fling about as far as the system's own scroll views do.
const DECELERATION = 0.999;
const SLOWEST_FLING = 60;
const VISIBLE_STEP = 1.5;

/** A drag this much longer one way than the other moves only that way. */
const LOCK_RATIO = 1.8;
const LOCK_WITHIN = 24;

export type Momentum = ReturnType<typeof useMomentum>;

/** Worklets that scroll under a finger, and glide on when it lifts. */
export function useMomentum({ x, y, geometry }: Scroll) {
  const axes = useSharedValue({ x: true, y: true, isSettled: false });
  const glides = useSharedValue(0);
  const lastStep = useSharedValue(0);
  const wasCaught = useSharedValue(false);

  useAnimatedReaction(
    () => x.get() + y.get(),
    (now, before) => lastStep.set(Math.abs(now - (before ?? now))),
  );

  return useMemo(() => {
    const glide = (
      offset: SharedValue<number>,
      velocity: number,
      max: number,
    ) => {
      'worklet';
      if (Math.abs(velocity) < SLOWEST_FLING) {
        return;
      }

      glides.set(glides.get() + 1);
      offset.set(
        withDecay(
          {
            velocity,
            deceleration: DECELERATION,
            clamp: [0, max],
            reduceMotion: ReduceMotion.Never,
          },
          () => {
            'worklet';
            glides.set(Math.max(0, glides.get() - 1));
          },
        ),
      );
    };

    const hold = () => {
      'worklet';
      wasCaught.set(glides.get() > 0 && lastStep.get() > VISIBLE_STEP);
      axes.set({ x: true, y: true, isSettled: false });

      cancelAnimation(x);
      cancelAnimation(y);
      glides.set(0);
    };

    const aim = (movedX: number, movedY: number) => {
      'worklet';
      const across = Math.abs(movedX);
      const down = Math.abs(movedY);

      if (!axes.get().isSettled) {
        axes.set({
          x: down <= across * LOCK_RATIO,
          y: across <= down * LOCK_RATIO,
          isSettled: across + down > LOCK_WITHIN,
        });
      }
    };

    const push = (dx: number, dy: number) => {
      'worklet';
      if (axes.get().x) {
        x.set(clamp(x.get() + dx, 0, geometry.get().maxX));
      }
      if (axes.get().y) {
        y.set(clamp(y.get() + dy, 0, geometry.get().maxY));
      }
    };

    const release = (velocityX: number, velocityY: number) => {
      'worklet';
      glide(x, axes.get().x ? velocityX : 0, geometry.get().maxX);
      glide(y, axes.get().y ? velocityY : 0, geometry.get().maxY);
    };

    return { hold, aim, push, release, wasCaught };
  }, [x, y, geometry, axes, glides, lastStep, wasCaught]);
}
