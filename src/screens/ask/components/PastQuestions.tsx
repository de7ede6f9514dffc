import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Row,
  SectionTitle,
  Stack,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { pastQuestions } from '../../../core/ask/requests';
import { useWatched } from '../../../hooks/useWatched';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { spacing } from '../../../theme';
import { ShortList } from './ShortList';

export function PastQuestions() {
  const { t } = useTranslation();
  const { ask, library } = useServices();

  // A question is listed under its sheet's or folder's current name.
  useWatched(library.state);
  const requests = pastQuestions(useWatched(ask.history.requests)).filter(
    ({ subject }) => ask.history.nameOf(subject),
  );

  if (requests.length === 0) {
    return (
      <Stack gap="xs">
        <SectionTitle>{t('ask.home.past')}</SectionTitle>
        <Text variant="caption" tone="secondary" style={styles.note}>
          {t('ask.home.noPast')}
        </Text>
      </Stack>
    );
  }

  return (
    <ShortList title={t('ask.home.past')} firstCount={15}>
      {requests.map(request => (
        <PastQuestion key={request.id} request={request} />
      ))}
    </ShortList>
  );
}

function PastQuestion({ request }: { request: AskRequest }) {
  const { t } = useTranslation();
  const { ask } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  const { id, question, subject, state, createdAt } = request;

  const details = [
    ask.history.nameOf(subject),
    t(`ask.state.${state}`),
    format(createdAt, 'd MMM'),
  ];

  async function forget(): Promise<void> {
    const isSure = await confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('ask.home.forgetTitle'),
      message: t('ask.home.forgetMessage'),
      confirmLabel: t('ask.home.forgetConfirm'),
    });

    if (isSure) {
      await ask.forget(id).catch(toast.error);
    }
  }

  return (
    <Stack row style={styles.past}>
      <Row
        icon="message-text-outline"
        tone="ask"
        label={question}
        description={details.join(' · ')}
        trailing={null}
        style={styles.question}
        onPress={() => navigation.navigate('Ask', { requestId: id })}
      />
      <IconButton
        icon="close"
        label={t('ask.home.forget', { question })}
        onPress={forget}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  past: { paddingRight: spacing.xs },
  question: { flex: 1, paddingRight: 0 },
});
