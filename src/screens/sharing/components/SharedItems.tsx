import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton, Row, RowGroup } from '../../../components';
import { useShareables } from '../useShareables';
import { useShareSession } from '../useShareSession';
import { SharedPicker } from './SharedPicker';

export function SharedItems() {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);

  const { peers } = useShareSession();
  const items = useShareables();
  const shared = items.filter(item => item.isChosen && !item.isIncluded);

  return (
    <>
      {peers.length > 0 && shared.length === 0 && (
        <Banner tone="warning" message={t('sharing.shared.noneForPeers')} />
      )}

      <RowGroup
        title={t('sharing.shared.title')}
        footnote={t('sharing.shared.footnote')}
      >
        {shared.map(({ id, look, choose }) => (
          <Row
            key={id}
            {...look}
            trailing={
              <IconButton
                icon="close"
                label={t('sharing.shared.stop', { name: look.label })}
                onPress={() => choose(false)}
              />
            }
          />
        ))}
        <Row
          icon="plus"
          tone={shared.length > 0 ? 'neutral' : 'primary'}
          label={t('sharing.shared.choose')}
          description={shared.length > 0 ? undefined : t('sharing.shared.none')}
          onPress={() => setPicking(true)}
        />
      </RowGroup>

      {isPicking && (
        <SharedPicker items={items} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
