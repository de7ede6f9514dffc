import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  CodeBlock,
  Stack,
  Text,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useWatched } from '../../../hooks/useWatched';

/** Shows a server's first request, word for word, before it is sent. */
export function DisclosureSheet() {
  const { t } = useTranslation();
  const disclosure = useWatched(useServices().ask.drafter.disclosure);

  if (!disclosure) {
    return null;
  }

  const { serverUrl, text, answer } = disclosure;

  return (
    <BottomSheet
      title={t('ask.disclosure.title')}
      onClose={() => answer(false)}
      footer={
        <Stack row gap="sm">
          <Button
            variant="outline"
            tone="neutral"
            label={t('ask.disclosure.decline')}
            onPress={() => answer(false)}
          />
          <Button
            flex={1}
            tone="ask"
            label={t('ask.disclosure.send')}
            onPress={() => answer(true)}
          />
        </Stack>
      }
    >
      <Text>{t('ask.disclosure.message', { serverUrl })}</Text>
      <Text role="heading" variant="captionStrong">
        {t('ask.disclosure.exact')}
      </Text>
      <CodeBlock code={text} />
    </BottomSheet>
  );
}
