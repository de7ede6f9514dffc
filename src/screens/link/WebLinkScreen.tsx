import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  FormField,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { linkedFile, linkSchema } from '../../core/remote/webLink';
import { useRouteParams } from '../../navigation/hooks';
import { RecentActivity } from '../importing/RecentActivity';
import { useRemoteImport } from '../importing/useRemoteImport';

const SHARE_LINKS = [
  { name: 'sheets', icon: 'google-drive', tone: 'success' },
  { name: 'dropbox', icon: 'dropbox', tone: 'primary' },
  { name: 'github', icon: 'github', tone: 'violet' },
] as const;

export function WebLinkScreen() {
  const { t } = useTranslation();
  const { downloads, ports } = useServices();
  const lastTried = useRef<string>(undefined);
  const { importFile } = useRemoteImport(useRouteParams<'WebLink'>().folderId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { link: '' },
  });

  const submit = handleSubmit(({ link }) => {
    const file = linkedFile(ports.files, link);
    const last = downloads.state
      .get()
      .find(({ id }) => id === lastTried.current);

    // A corrected link takes the place of the one that failed.
    if (
      last &&
      last.id !== file.id &&
      ['failed', 'offline'].includes(last.status)
    ) {
      void downloads.cancel(last.id);
    }
    lastTried.current = file.id;

    Keyboard.dismiss();
    void importFile(file);
  });

  return (
    <Screen
      title={t('downloads.link.title')}
      width="form"
      footer={
        <Button
          icon="tray-arrow-down"
          label={t('downloads.link.submit')}
          onPress={() => submit()}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="heading">{t('downloads.link.heading')}</Text>
        <Text tone="secondary">{t('downloads.link.intro')}</Text>
      </Stack>

      <FormField
        control={control}
        name="link"
        icon="link-variant"
        label={t('downloads.link.label')}
        placeholder={t('downloads.link.placeholder')}
        inputMode="url"
        enterKeyHint="go"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />

      <RecentActivity />

      <RowGroup title={t('downloads.link.alsoWorks')}>
        {SHARE_LINKS.map(({ name, ...look }) => (
          <Row
            key={name}
            {...look}
            label={t(`downloads.link.${name}`)}
            description={t(`downloads.link.${name}Hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
