import {
  G,
  Path,
  Rect,
  Text,
  type RectProps,
  type TextProps,
} from 'react-native-svg';
import { fonts, useTheme, type Tone } from '../../theme';

export function Panel(props: RectProps) {
  const { colors } = useTheme();

  return (
    <Rect rx={10} fill={colors.surface} stroke={colors.border} {...props} />
  );
}

export function Label(props: TextProps) {
  const { colors } = useTheme();

  return (
    <Text
      fontFamily={fonts.semiBold}
      fontSize={11}
      fill={colors.text}
      {...props}
    />
  );
}

interface SheetShapeProps {
  transform: string;
  name: string;
  tone: Tone;
  /** A column to name, in place of one of the rows. */
  column?: { name: string; row: number };
}

/** A small sheet, 108 wide and 124 high. */
export function SheetShape({ transform, name, tone, column }: SheetShapeProps) {
  const { colors, tones } = useTheme();
  const { solid, onSolid } = tones[tone];

  return (
    <G transform={transform}>
      <Panel width={108} height={124} />
      <Path
        d="M0 28V10A10 10 0 0 1 10 0h88a10 10 0 0 1 10 10v18z"
        fill={solid}
      />
      <Label x={11} y={18} fill={onSolid}>
        {name}
      </Label>

      {[0, 1, 2, 3].map(row => (
        <G
          key={row}
          transform={`translate(0 ${42 + row * 21})`}
          fill={colors.skeleton}
        >
          {row === column?.row ? (
            <>
              <Rect
                x={5}
                y={-7}
                width={98}
                height={20}
                rx={6}
                fill={tones.violet.soft}
              />
              <Label
                x={11}
                y={7}
                fontFamily={fonts.monoMedium}
                fill={tones.violet.text}
              >
                {column.name}
              </Label>
            </>
          ) : (
            <>
              <Rect x={11} width={24} height={6} rx={3} />
              <Rect x={43} width={54 - (row % 2) * 16} height={6} rx={3} />
            </>
          )}
        </G>
      ))}
    </G>
  );
}

interface PillProps {
  x: number;
  y: number;
  width: number;
  text: string;
  tone?: Tone;
}

export function Pill({ x, y, width, text, tone }: PillProps) {
  const { tones } = useTheme();
  const shades = tone && tones[tone];

  return (
    <G transform={`translate(${x} ${y})`}>
      <Panel
        width={width}
        height={26}
        rx={13}
        {...(shades && { fill: shades.solid, stroke: shades.solid })}
      />
      <Label
        x={width / 2}
        y={17}
        textAnchor="middle"
        {...(shades && { fill: shades.onSolid })}
      >
        {text}
      </Label>
    </G>
  );
}
