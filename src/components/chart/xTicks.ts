import { UTCDate } from '@date-fns/utc';
import { scaleUtc, type ScaleLinear } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { labelWidth, type Tick } from './plotTypes';

type Scale = ScaleLinear<number, number>;

export interface XTicks {
  ticks: Tick[];
  isSlanted: boolean;
  height: number;
}

/** The room that labels have. */
interface Room {
  width: number;
  maxHeight: number;
  fontSize: number;
}

const LABEL_GAP = 10;
const SLANTED_SPACING = 1.65;
const MINUTE_MS = 60_000;

/** As many round times as fit, and none finer than the data. */
export function timeTicks(
  x: Scale,
  times: number[],
  step: number,
  room: Room,
): XTicks {
  const upright = (ticks: Tick[]) => ({
    ticks,
    isSlanted: false,
    height: room.fontSize,
  });

  const scale = scaleUtc().domain(x.domain());
  const most =
    times.length > 1 ? Math.floor(room.width / (room.fontSize * 5)) : 0;

  for (let count = most; count > 0; count--) {
    const round = scale.ticks(count).map(Number);
    const ticks = round
      .map(time => ({ at: x(time), label: timeLabel(time, round) }))
      .filter(tick => isInside(tick, room));
    const isTooFine = round[1] - round[0] < step * 0.9;

    if (ticks.length > 0 && !isTooFine && !collide(ticks, room)) {
      return upright(ticks);
    }
  }

  return upright([
    { at: x(times[0]), label: format(new UTCDate(times[0]), 'MMM d') },
  ]);
}

/** Upright when all of the labels fit. Otherwise slanted, shortened and thinned. */
export function categoryTicks(x: Scale, labels: string[], room: Room): XTicks {
  const { fontSize, maxHeight } = room;
  const all = labels.map((label, at) => ({
    at: x(at),
    label: label.replace(/\s+/g, ' '),
  }));

  if (!collide(all, room) && all.every(tick => isInside(tick, room))) {
    return { ticks: all, isSlanted: false, height: fontSize };
  }

  const every = Math.ceil((fontSize * SLANTED_SPACING) / (x(1) - x(0)));
  const ticks = all
    .filter((_, at) => at % every === Math.floor(every / 2))
    .map(({ at, label }) => {
      const reach = Math.min(maxHeight, at - fontSize / 2) * Math.SQRT2;
      return { at, label: shortened(label, reach, fontSize) };
    });

  const longest = Math.max(
    0,
    ...ticks.map(({ label }) => labelWidth(label, fontSize)),
  );
  return { ticks, isSlanted: true, height: (longest + fontSize) / Math.SQRT2 };
}

/** Names the largest unit that starts at this time. */
function timeLabel(time: number, all: number[]): string {
  const date = new UTCDate(time);

  if (time % MINUTE_MS !== 0) {
    return format(date, time % 1000 === 0 ? 'HH:mm:ss' : 'ss.SSS');
  }
  if (time % millisecondsInDay !== 0) {
    return format(date, 'HH:mm');
  }
  if (
    all.some(
      other =>
        new UTCDate(other).getDate() !== 1 || other % millisecondsInDay !== 0,
    )
  ) {
    return format(date, 'MMM d');
  }
  return format(date, date.getMonth() === 0 ? 'yyyy' : 'MMM');
}

function collide(ticks: Tick[], { fontSize }: Room): boolean {
  return ticks.slice(1).some((tick, at) => {
    const before = ticks[at];
    const needed = labelWidth(tick.label + before.label, fontSize) / 2;
    return tick.at - before.at < needed + LABEL_GAP;
  });
}

function isInside({ at, label }: Tick, { width, fontSize }: Room): boolean {
  const half = labelWidth(label, fontSize) / 2;
  return at - half >= 0 && at + half <= width;
}

function shortened(label: string, width: number, fontSize: number): string {
  if (labelWidth(label, fontSize) <= width) {
    return label;
  }

  let kept = '';
  for (const letter of label) {
    if (labelWidth(`${kept}${letter}…`, fontSize) > width) {
      break;
    }
    kept += letter;
  }

  return `${kept}…`;
}
