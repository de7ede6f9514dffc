import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { Label, Panel, Pill, SheetShape } from './shapes';

export const PICTURE_BOX = '0 0 320 220';

const QUERY = [
  ['SELECT', 'Borough, sum(total)'],
  ['FROM', 'Trips'],
  ['JOIN', 'Zones ON …'],
  ['GROUP BY', 'Borough'],
];

const BAR_HEIGHTS = [104, 82, 64, 46, 30];

export function FoldersPicture() {
  const { t } = useTranslation();
  const { solid, onSolid } = useTheme().tones.violet;

  return (
    <>
      <Path
        d="M62 82a12 12 0 0 1 12-12h172a12 12 0 0 1 12 12v90H62z"
        fill={solid}
        fillOpacity={0.45}
      />
      <SheetShape
        transform="translate(66 40) rotate(-7)"
        name={t('guide.picture.trips')}
        tone="primary"
      />
      <SheetShape
        transform="translate(150 30) rotate(7)"
        name={t('guide.picture.zones')}
        tone="success"
      />
      <Path
        d="M52 122a12 12 0 0 1 12-12h54l16 12h122a12 12 0 0 1 12 12l-6 50a14 14 0 0 1-14 12H72a14 14 0 0 1-14-12z"
        fill={solid}
      />
      <Label x={160} y={166} fontSize={16} textAnchor="middle" fill={onSolid}>
        {t('guide.picture.folder')}
      </Label>
    </>
  );
}

export function LinksPicture() {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  return (
    <>
      <SheetShape
        transform="translate(24 34)"
        name={t('guide.picture.trips')}
        tone="primary"
        column={{ name: 'PULocationID', row: 3 }}
      />
      <SheetShape
        transform="translate(188 62)"
        name={t('guide.picture.zones')}
        tone="success"
        column={{ name: 'LocationID', row: 0 }}
      />
      <G stroke={tones.violet.text} strokeWidth={2.5} fill={colors.surface}>
        <Path d="M132 142c32 0 24-35 56-35" fill="none" />
        <Circle cx={132} cy={142} r={4.5} />
        <Circle cx={188} cy={107} r={4.5} />
      </G>
    </>
  );
}

export function AskPicture() {
  const { t } = useTranslation();
  const { solid, onSolid, text } = useTheme().tones.ask;

  return (
    <>
      <G fill={solid}>
        <Circle cx={160} cy={62} r={42} fillOpacity={0.14} />
        <Circle cx={160} cy={62} r={34} fillOpacity={0.24} />
        <Circle cx={160} cy={62} r={26} />
      </G>
      <Path
        d="M160 47q2 13 15 15-13 2-15 15-2-13-15-15 13-2 15-15z"
        fill={onSolid}
      />

      <Label x={68} y={131} fill={text}>
        {t('guide.picture.reading')}
      </Label>
      <Pill x={128} y={114} width={56} text={t('guide.picture.trips')} />
      <Pill x={190} y={114} width={60} text={t('guide.picture.zones')} />

      <Panel x={34} y={154} width={252} height={44} rx={22} />
      <Label x={52} y={181} fontFamily={fonts.medium} fontSize={13}>
        {t('guide.picture.question')}
      </Label>
      <Circle cx={264} cy={176} r={16} fill={solid} />
      <Path
        d="M264 183v-14m-6 6 6-6 6 6"
        fill="none"
        stroke={onSolid}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function ApprovePicture() {
  const { t } = useTranslation();
  const { tones } = useTheme();

  return (
    <>
      <Panel x={38} y={28} width={244} height={164} rx={14} />
      {QUERY.map(([keyword, rest], line) => (
        <G key={keyword} transform={`translate(56 ${58 + line * 22})`}>
          <Label
            fontFamily={fonts.monoMedium}
            fontSize={12}
            fill={tones.primary.text}
          >
            {keyword}
          </Label>
          <Label x={70} fontFamily={fonts.mono} fontSize={12}>
            {rest}
          </Label>
        </G>
      ))}
      <Pill x={56} y={148} width={76} text={t('common.cancel')} />
      <Pill
        x={140}
        y={148}
        width={124}
        text={t('guide.picture.run')}
        tone="ask"
      />
    </>
  );
}

export function AnswerPicture() {
  const { t } = useTranslation();
  const { chart } = useTheme();

  return (
    <>
      <Panel x={38} y={24} width={244} height={172} rx={14} />
      <Label x={56} y={50} fontSize={12}>
        {t('guide.picture.answer')}
      </Label>
      <Path
        d="M56 76h208M56 110h208M56 144h208M56 178h208"
        stroke={chart.gridline}
      />
      {BAR_HEIGHTS.map((height, bar) => (
        <Rect
          key={bar}
          x={64 + bar * 41}
          y={178 - height}
          width={28}
          height={height}
          rx={5}
          fill={chart.series[0]}
          fillOpacity={1 - bar * 0.15}
        />
      ))}
    </>
  );
}
