import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  HeroCard,
  Row,
  RowGroup,
  SectionTitle,
  Stack,
  TintedCard,
  TintedCards,
} from '../../components';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useAppNavigation } from '../../navigation/hooks';
import { useWaysIn } from './useWaysIn';

export function FirstRun() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ways = useWaysIn(null);
  const isShort = useIsShortWindow();

  return (
    <Stack gap="md">
      {!isShort && (
        <HeroCard
          title={t('library.hero.title')}
          message={t('library.hero.message')}
        />
      )}

      <EmptyState
        icon="table-large-plus"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Stack row gap="sm">
          <Button
            flex={1}
            icon="tray-arrow-down"
            label={t('library.empty.import')}
            onPress={ways.pickFiles}
          />
          <Button
            flex={1}
            variant="soft"
            icon="flask-outline"
            label={t('library.empty.sample')}
            onPress={ways.openSamples}
          />
        </Stack>
      </EmptyState>

      <Stack gap="sm">
        <SectionTitle>{t('library.empty.more')}</SectionTitle>
        <TintedCards>
          <TintedCard
            tone="violet"
            icon="folder-open-outline"
            label={t('library.empty.folder')}
            onPress={ways.pickFolder}
          />
          <TintedCard
            tone="success"
            icon="link-variant"
            label={t('library.empty.link')}
            onPress={ways.openLink}
          />
          <TintedCard
            tone="primary"
            icon="cloud-outline"
            label={t('library.empty.cloud')}
            onPress={ways.openCloud}
          />
        </TintedCards>
      </Stack>

      <RowGroup>
        <Row
          icon="book-open-page-variant-outline"
          tone="neutral"
          label={t('library.empty.guide')}
          description={t('library.add.guideHint')}
          onPress={() => navigation.navigate('Guide')}
        />
      </RowGroup>
    </Stack>
  );
}
