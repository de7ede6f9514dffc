import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  FormField,
  SectionTitle,
  Stack,
  Switch,
} from '../../components';
import type { ImportSettings } from '../../core/importing/Importer';
import {
  changedOptions,
  ENCODINGS,
  QUOTINGS,
  readOptionsSchema,
  toForm,
} from '../../core/importing/readOptionsForm';
import type { Sheet } from '../../ports/records/sheet';
import { ImportProgress } from '../importing/ImportProgress';
import { OptionChips } from './OptionChips';
import type { Reread } from './useReread';

const SEPARATORS = [
  ['comma', ','],
  ['semicolon', ';'],
  ['tab', '\t'],
  ['pipe', '|'],
  ['space', ' '],
] as const;

interface FileOptionsProps {
  sheet: Sheet;
  settings: ImportSettings;
  reread: Reread;
}

export function FileOptions({
  sheet,
  settings: { options, file },
  reread,
}: FileOptionsProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(readOptionsSchema),
    defaultValues: toForm(options),
  });
  const hasHeader = useController({ control, name: 'hasHeader' }).field;

  const consequences = [
    !file && t('importSettings.fileGone'),
    t(
      sheet.edited ? 'importSettings.keepsEdited' : 'importSettings.resetsView',
    ),
  ];

  return (
    <Stack gap="sm">
      <SectionTitle>{t('importSettings.file')}</SectionTitle>
      <Card>
        <Stack gap="gap">
          {options.separator && (
            <OptionChips
              control={control}
              name="separator"
              label={t('importSettings.separator')}
              options={SEPARATORS.map(([name, value]) => ({
                value,
                label: t(`importSettings.separators.${name}`),
              }))}
            />
          )}
          {options.quoting && (
            <OptionChips
              control={control}
              name="quoting"
              label={t('importSettings.quoting')}
              options={QUOTINGS.map(value => ({
                value,
                label: t(`importSettings.quotings.${value}`),
              }))}
            />
          )}
          {options.encoding && (
            <OptionChips
              control={control}
              name="encoding"
              label={t('importSettings.encoding')}
              options={ENCODINGS.map(value => ({
                value,
                label: t(`importSettings.encodings.${value}`),
              }))}
            />
          )}
          {options.headerRow !== undefined && (
            <>
              <Switch
                label={t('importSettings.hasHeader')}
                checked={hasHeader.value}
                onChange={hasHeader.onChange}
              />
              {hasHeader.value && (
                <FormField
                  control={control}
                  name="headerRow"
                  label={t('importSettings.headerRow')}
                  hint={t('importSettings.headerRowHint')}
                  inputMode="numeric"
                />
              )}
            </>
          )}

          {formState.isDirty && (
            <Banner message={consequences.filter(Boolean).join(' ')} />
          )}
          {reread.failure && <Banner tone="danger" message={reread.failure} />}

          {reread.job ? (
            <>
              <ImportProgress job={reread.job} />
              <Button
                variant="outline"
                label={t('common.cancel')}
                onPress={reread.cancel}
              />
            </>
          ) : (
            <Button
              icon="refresh"
              label={t(
                file
                  ? 'importSettings.readAgain'
                  : 'importSettings.chooseAgain',
              )}
              disabled={!formState.isDirty && sheet.status !== 'failed'}
              onPress={handleSubmit(form =>
                reread.start(file, changedOptions(form, options)),
              )}
            />
          )}
        </Stack>
      </Card>
    </Stack>
  );
}
