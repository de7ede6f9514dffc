import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  IconButton,
  RowGroup,
  Skeleton,
  Stack,
  Text,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCopy } from '../../../hooks/useCopy';
import { useWatched } from '../../../hooks/useWatched';
import { fonts, sizes, spacing } from '../../../theme';
import { PairingCode } from './PairingCode';

export function PairingCard() {
  const { t } = useTranslation();
  const { endpoint } = useServices().sharing;
  const { address, port, hasFailed } = useWatched(endpoint.state);

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message={t('sharing.failed')}
        action={{ label: t('common.retry'), onPress: endpoint.refresh }}
      />
    );
  }

  return (
    <RowGroup
      title={t('sharing.address.title')}
      footnote={t('sharing.trustHint')}
    >
      <Stack gap="sm" style={styles.part}>
        {port === null ? (
          <Skeleton width="70%" height={sizes.target} />
        ) : (
          <Address address={address} port={port} />
        )}
      </Stack>

      <Stack gap="sm" style={styles.part}>
        <PairingCode />
      </Stack>
    </RowGroup>
  );
}

function Address({ address, port }: { address: string | null; port: number }) {
  const { t } = useTranslation();
  const copy = useCopy();

  if (!address) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={t('sharing.address.port', { port })}
        message={t('sharing.address.noNetwork')}
      />
    );
  }

  const host = `${address}:${port}`;
  return (
    <Stack row gap="sm">
      <Stack grow>
        <Text variant="caption" tone="secondary">
          {t('sharing.address.step')}
        </Text>
        <Text selectable variant="heading" style={styles.address}>
          {host}
        </Text>
      </Stack>
      <IconButton
        variant="soft"
        icon="content-copy"
        label={t('sharing.address.copy')}
        onPress={() => copy(`http://${host}`)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  address: { fontFamily: fonts.monoMedium },
});
