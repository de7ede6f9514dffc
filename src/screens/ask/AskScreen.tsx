import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { IconButton, LockedState, Screen } from '../../components';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePlanAllows } from '../../hooks/usePlanAllows';
import { useRouteParams } from '../../navigation/hooks';
import { spacing } from '../../theme';
import { Composer } from './components/Composer';
import { DisclosureSheet } from './components/DisclosureSheet';
import { Intro } from './components/Intro';
import { QueryEditor } from './components/QueryEditor';
import { ReadingCard } from './components/ReadingCard';
import { Suggestions } from './components/Suggestions';
import { Turn } from './components/Turn';
import { useConversation } from './useConversation';

export function AskScreen() {
  const { t } = useTranslation();
  const opened = useRouteParams<'Ask'>();
  const conversation = useConversation(opened);
  const isAllowed = usePlanAllows({ feature: 'ask' });
  const isShort = useIsShortWindow();
  const [isWriting, setWriting] = useState(false);
  const scroller = useRef<ScrollView>(null);

  const { name, turns, scope } = conversation;
  const latest = turns.at(-1);

  // A past question opens in view, until something new is asked.
  const [latestAtOpening] = useState(latest?.id);
  const isReopened = 'requestId' in opened && latest?.id === latestAtOpening;
  const focusId = isReopened ? opened.requestId : latest?.id;

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    // Run comes last, and must not be left below the edge of a small screen.
    if (focusId === latest?.id && latest?.state === 'awaiting_approval') {
      scroller.current?.scrollToEnd();
    } else {
      scroller.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm });
    }
  }

  if (!isAllowed) {
    return (
      <Screen title={t('ask.title')} subtitle={name}>
        <LockedState feature="ask" />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('ask.title')}
      subtitle={name}
      scrollRef={scroller}
      actions={
        <>
          {latest && (
            <IconButton
              icon="message-plus-outline"
              label={t('ask.newQuestion')}
              onPress={conversation.restart}
            />
          )}
          <IconButton
            icon="code-tags"
            label={t('ask.editor.write')}
            onPress={() => setWriting(true)}
          />
        </>
      }
      footer={<Composer conversation={conversation} />}
    >
      {!latest && !isShort && (
        <Intro
          headline={t('ask.intro.headline')}
          message={t('ask.intro.promise')}
        />
      )}

      <ReadingCard conversation={conversation} />

      {turns.map(turn => (
        <View key={turn.id} onLayout={turn.id === focusId ? reveal : undefined}>
          <Turn request={turn} conversation={conversation} />
        </View>
      ))}

      <Suggestions conversation={conversation} />

      {isWriting && (
        <QueryEditor
          title={t('ask.editor.write')}
          sql=""
          scope={scope.data}
          onSubmit={conversation.offerOwn}
          onClose={() => setWriting(false)}
        />
      )}
      {latest?.state === 'drafting' && <DisclosureSheet />}
    </Screen>
  );
}
