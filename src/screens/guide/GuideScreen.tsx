import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import Svg from 'react-native-svg';
import { Accordion, Button, Screen, Stack, Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import {
  AnswerPicture,
  ApprovePicture,
  AskPicture,
  FoldersPicture,
  LinksPicture,
  PICTURE_BOX,
} from './pictures';
import { TrySampleButton } from './TrySampleButton';

const PAGES = [
  { name: 'folders', tone: 'violet', Picture: FoldersPicture },
  { name: 'links', tone: 'primary', Picture: LinksPicture },
  { name: 'ask', tone: 'ask', Picture: AskPicture },
  { name: 'approve', tone: 'primary', Picture: ApprovePicture },
  { name: 'answer', tone: 'success', Picture: AnswerPicture },
] as const;

/** The picture takes what the words leave of the window, within bounds. */
function pictureHeight(windowHeight: number): number {
  return Math.min(360, Math.max(150, windowHeight - 420));
}

export function GuideScreen() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const height = pictureHeight(useWindowDimensions().height);
  const scroller = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);

  const { name, tone, Picture } = PAGES[index];

  function turnTo(page: number) {
    setIndex(page);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('guide.title')}
      subtitle={t('guide.step', { step: index + 1, total: PAGES.length })}
      width="form"
      scrollRef={scroller}
      actions={
        <Stack row gap="xs" style={styles.dots}>
          {PAGES.map(page => (
            <View
              key={page.name}
              style={[styles.dot, page.name === name && styles.currentDot]}
            />
          ))}
        </Stack>
      }
      footer={
        <Stack row gap="sm">
          {index > 0 && (
            <Button
              variant="soft"
              tone="neutral"
              label={t('guide.previous')}
              onPress={() => turnTo(index - 1)}
            />
          )}
          {index < PAGES.length - 1 ? (
            <Button
              flex={1}
              label={t('guide.next')}
              onPress={() => turnTo(index + 1)}
            />
          ) : (
            <TrySampleButton />
          )}
        </Stack>
      }
    >
      <View
        aria-hidden
        style={[styles.picture, { height, backgroundColor: tones[tone].soft }]}
      >
        <Svg width="100%" height="100%" viewBox={PICTURE_BOX}>
          <Picture />
        </Svg>
      </View>

      <Stack gap="sm" aria-live="polite" style={styles.words}>
        <Text role="heading" variant="title">
          {t(`guide.${name}.title`)}
        </Text>
        <Text tone="secondary">{t(`guide.${name}.text`)}</Text>
      </Stack>

      <Accordion
        key={name}
        icon="lightbulb-on-outline"
        tone={tone}
        title={t(`guide.${name}.question`)}
      >
        <Text tone="secondary">{t(`guide.${name}.reply`)}</Text>
      </Accordion>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  picture: { borderRadius: radii.group },
  words: { padding: spacing.xs },
  dots: { paddingRight: spacing.gap },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
