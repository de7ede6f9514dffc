import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Icon, Screen, Stack } from '../../components';
import { lastPart, prefixTrail } from '../../core/cloud/keys';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useRouteParams } from '../../navigation/hooks';
import type { StoredObject } from '../../ports/ObjectStore';
import { spacing } from '../../theme';
import { ObjectList } from './ObjectList';
import { ObjectSheet } from './ObjectSheet';

export function CloudObjectsScreen() {
  const { t } = useTranslation();
  const { bucket } = useRouteParams<'CloudObjects'>();
  const [prefix, setPrefix] = useState('');
  const [chosen, setChosen] = useState<StoredObject | null>(null);

  const trail = prefixTrail(prefix);
  useDismissKey(prefix !== '', () => setPrefix(trail.at(-2) ?? ''));

  return (
    <Screen title={bucket} scroll={false}>
      <Stack
        row
        wrap
        role="navigation"
        aria-label={t('cloud.objects.path')}
        style={styles.trail}
      >
        {trail.map(step => (
          <Fragment key={step}>
            {step !== '' && (
              <Icon name="chevron-right" size={18} tone="secondary" />
            )}
            <Chip
              label={step ? lastPart(step) : t('cloud.objects.top')}
              selected={step === prefix}
              onPress={() => setPrefix(step)}
            />
          </Fragment>
        ))}
      </Stack>

      <ObjectList
        key={prefix}
        prefix={prefix}
        onPrefix={setPrefix}
        onObject={setChosen}
      />

      {chosen && (
        <ObjectSheet object={chosen} onClose={() => setChosen(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ trail: { paddingHorizontal: spacing.md } });
