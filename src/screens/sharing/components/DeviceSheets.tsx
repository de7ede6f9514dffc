import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  SkeletonList,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import {
  Unpaired,
  type DeviceLink,
} from '../../../core/sharing/copies/OtherDevice';
import type { SharedSheet } from '../../../core/sharing/copies/wire';
import { useQuery, type Query } from '../../../hooks/useQuery';
import { RecentActivity } from '../../importing/RecentActivity';
import { useSheetCopy } from '../useSheetCopy';
import { SheetSummary } from './SheetSummary';

interface DeviceSheetsProps {
  link: DeviceLink;
  onPairAgain(address: string): void;
}

/** What the paired Longsheet shares. */
export function DeviceSheets({ link, onPairAgain }: DeviceSheetsProps) {
  const { t } = useTranslation();
  const { otherDevice } = useServices().sharing;
  const toast = useToast();

  const sheets = useQuery(otherDevice.list);
  const disconnect = () => otherDevice.disconnect().catch(toast.error);
  const { host } = new URL(link.address);

  function restartPairing() {
    onPairAgain(host);
    void disconnect();
  }

  return (
    <Screen
      title={t('sharing.connect.title')}
      width="form"
      actions={
        <IconButton
          icon="refresh"
          label={t('sharing.connect.refresh')}
          onPress={sheets.retry}
        />
      }
    >
      <RowGroup>
        <Row
          icon="cellphone-link"
          tone={sheets.error ? 'neutral' : 'success'}
          label={link.deviceName}
          description={host}
          trailing={
            <Button
              compact
              variant="text"
              label={t('sharing.connect.disconnect')}
              onPress={disconnect}
            />
          }
        />
      </RowGroup>

      <RecentActivity />
      <Listing sheets={sheets} onPairAgain={restartPairing} />
    </Screen>
  );
}

interface ListingProps {
  sheets: Query<SharedSheet[]>;
  onPairAgain(): void;
}

function Listing({
  sheets: { data, error, retry },
  onPairAgain,
}: ListingProps) {
  const { t } = useTranslation();

  if (error instanceof Unpaired) {
    return (
      <EmptyState
        icon="link-variant-off"
        tone="warning"
        title={t('sharing.connect.unpairedTitle')}
        message={error.message}
        action={{ label: t('sharing.connect.pairAgain'), onPress: onPairAgain }}
      />
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  if (!data) {
    return <SkeletonList />;
  }
  if (data.length === 0) {
    return (
      <EmptyState
        icon="table-off"
        title={t('sharing.connect.emptyTitle')}
        message={t('sharing.connect.emptyMessage')}
        action={{ label: t('sharing.connect.refresh'), onPress: retry }}
      />
    );
  }

  return (
    <Stack gap="sm">
      <SectionTitle>{t('sharing.connect.sheets')}</SectionTitle>
      {data.map(sheet => (
        <OfferedSheet key={sheet.id} sheet={sheet} onError={retry} />
      ))}
      <Text variant="caption" tone="secondary" align="center">
        {t('sharing.connect.sheetsHint')}
      </Text>
    </Stack>
  );
}

interface OfferedSheetProps {
  sheet: SharedSheet;
  /** A failed request may mean that the pairing or the listing is stale. */
  onError(): void;
}

function OfferedSheet({ sheet, onError }: OfferedSheetProps) {
  const { t } = useTranslation();
  const { isWaiting, start, cancel } = useSheetCopy(sheet, onError);

  if (!isWaiting) {
    const icon = <Icon name="tray-arrow-down" tone="primary" />;
    return <SheetSummary sheet={sheet} trailing={icon} onPress={start} />;
  }

  const waiting = t('sharing.connect.waiting');
  return (
    <SheetSummary
      sheet={sheet}
      accessory={
        <IconButton
          icon="close"
          label={t('sharing.connect.cancel')}
          onPress={cancel}
        />
      }
    >
      <ProgressBar label={waiting} value={null} />
      <Text variant="caption" tone="secondary">
        {waiting}
      </Text>
    </SheetSummary>
  );
}
