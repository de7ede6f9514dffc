import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  IconButton,
  ListCard,
  Mark,
  type IconName,
} from '../../components';
import { formatSize } from '../../core/common/format';
import { useAppNavigation } from '../../navigation/hooks';
import type { Sheet, SourceType } from '../../ports/records/sheet';
import { SwipeOffsetContext } from './SwipeToDelete';

const ICONS: Record<SourceType, IconName> = {
  file: 'table-large',
  folder_logs: 'text-box-multiple-outline',
  url: 'link-variant',
  cloud: 'cloud-outline',
  sample: 'flask-outline',
};

interface SheetCardProps {
  sheet: Sheet;
  folderName?: string;
  /** Set while sheets are being selected. */
  checked?: boolean;
  onToggle(sheetId: string): void;
  onMenu(sheet: Sheet): void;
}

export const SheetCard = memo(function ({
  sheet,
  folderName,
  checked,
  onToggle,
  onMenu,
}: SheetCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const swipeOffset = useContext(SwipeOffsetContext);

  const { id, name, status } = sheet;
  const failed = status === 'failed';
  const readiness =
    status === 'ready' &&
    t(sheet.edited ? 'library.status.edited' : 'library.status.ready');
  const facts = [
    formatSize(sheet.byteSize),
    folderName ? t('library.inFolder', { name: folderName }) : readiness,
  ];

  const summary = {
    icon: failed ? 'file-alert-outline' : ICONS[sheet.sourceType],
    tone: failed ? 'danger' : 'primary',
    title: name,
    figure: failed ? undefined : t('common.rows', { count: sheet.rowCount }),
    subtitle: facts.filter(Boolean).join(' · '),
  } as const;

  if (checked !== undefined) {
    return (
      <ListCard
        {...summary}
        role="checkbox"
        aria-checked={checked}
        selected={checked}
        trailing={<Mark kind="checkbox" checked={checked} />}
        onPress={() => onToggle(id)}
      />
    );
  }

  return (
    <ListCard
      {...summary}
      trailing={
        status !== 'ready' && (
          <Badge tone={summary.tone} label={t(`library.status.${status}`)} />
        )
      }
      accessory={
        <IconButton
          icon="dots-vertical"
          label={t('library.menu.open', { name })}
          onPress={() => onMenu(sheet)}
        />
      }
      onPress={() =>
        swipeOffset?.get() || navigation.navigate('Sheet', { sheetId: id })
      }
      onLongPress={() => onMenu(sheet)}
    >
      {failed && (
        <Banner
          tone="danger"
          message={sheet.errorMessage ?? t('errors.unexpected')}
        />
      )}
    </ListCard>
  );
});
