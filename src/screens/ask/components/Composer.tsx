import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton, Input, Stack } from '../../../components';
import { MAX_QUESTION_LENGTH } from '../../../core/ask/requests';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { makeStyles } from '../../../theme';
import type { Conversation } from '../useConversation';

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const { turns, scopeSheetIds, canFollowUp } = conversation;

  const question = text.trim();
  const canSend =
    question !== '' &&
    scopeSheetIds.length > 0 &&
    turns.at(-1)?.state !== 'drafting';

  useDiscardGuard(question !== '');

  function send(): void {
    if (canSend) {
      setText('');
      Keyboard.dismiss();
      void conversation.ask(question);
    }
  }

  return (
    <Stack row gap="sm">
      <Input
        label={t('ask.composer.label')}
        placeholder={t(
          canFollowUp ? 'ask.composer.followUp' : 'ask.composer.placeholder',
        )}
        value={text}
        maxLength={MAX_QUESTION_LENGTH}
        enterKeyHint="send"
        style={styles.field}
        onChangeText={setText}
        onSubmitEditing={send}
      />
      <IconButton
        variant="solid"
        tone="ask"
        icon="arrow-up"
        label={t('ask.composer.send')}
        disabled={!canSend}
        style={styles.send}
        onPress={send}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  send: { padding: 0 },
}));
