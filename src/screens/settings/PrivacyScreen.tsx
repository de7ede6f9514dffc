import { useTranslation } from 'react-i18next';
import { HeroCard, Row, RowGroup, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';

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
    topics: [
      { topic: 'purchases', icon: 'shopping-outline' },
      { topic: 'systemModel', icon: 'cellphone' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { name, reportsUsage } = useServices().ports.models.system;

  const applies = ({ topic }: { topic: string }) =>
    topic !== 'systemModel' || reportsUsage;

  return (
    <Screen title={t('settings.privacy.title')}>
      <HeroCard
        icon="shield-lock-outline"
        title={t('settings.privacy.heroTitle')}
        message={t('settings.privacy.heroMessage')}
      />

      {GROUPS.map(({ title, tone, topics }) => (
        <RowGroup key={title} title={t(`settings.privacy.${title}`)}>
          {topics.filter(applies).map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              tone={tone}
              label={t(`settings.privacy.${topic}.title`, { name })}
              description={t(`settings.privacy.${topic}.text`)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
