import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoMatches({
  search,
  onClear,
}: {
  search: string;
  onClear(): void;
}) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('library.noMatch.title')}
      message={t('library.noMatch.message', { search: search.trim() })}
      secondaryAction={{ label: t('library.noMatch.clear'), onPress: onClear }}
    />
  );
}
