import { useTranslation } from 'react-i18next';
import { HeroCard, Row, RowGroup, Screen } from '../../components';

const GROUPS = [
  {
    title: 'stays',
    tone: 'success',
    topics: [
      { topic: 'work', icon: 'table-large' },
      { topic: 'localAsk', icon: 'creation' },
    ],
  },
  {
    title: 'leaves',
    tone: 'primary',
    topics: [
      { topic: 'server', icon: 'server-outline' },
      { topic: 'downloads', icon: 'tray-arrow-down' },
      { topic: 'cloud', icon: 'cloud-outline' },
      { topic: 'sharing', icon: 'access-point-network' },
      { topic: 'export', icon: 'export-variant' },
    ],
  },
  {
    title: 'store',
    tone: 'neutral',
    topics: [{ topic: 'purchases', icon: 'shopping-outline' }],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <HeroCard
        icon="shield-lock-outline"
        title={t('settings.privacy.heroTitle')}
        message={t('settings.privacy.heroMessage')}
      />

      {GROUPS.map(({ title, tone, topics }) => (
        <RowGroup key={title} title={t(`settings.privacy.${title}`)}>
          {topics.map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              tone={tone}
              label={t(`settings.privacy.${topic}.title`)}
              description={t(`settings.privacy.${topic}.text`)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
