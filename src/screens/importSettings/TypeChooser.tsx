import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, MenuRow, Spinner, Stack } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { userMessage } from '../../core/common/errors';
import {
  TYPE_CHOICES,
  type TypeChoice,
} from '../../core/importing/chooseReading';
import type { Column } from '../../ports/records/sheet';

interface TypeChooserProps {
  sheetId: string;
  column: Column;
  current: TypeChoice | null;
  onChanged(): void;
  onClose(): void;
}

export function TypeChooser({
  sheetId,
  column,
  current,
  onChanged,
  onClose,
}: TypeChooserProps) {
  const { t } = useTranslation();
  const { imports } = useServices();
  const [saving, setSaving] = useState<TypeChoice | null>();
  const [failure, setFailure] = useState<string>();

  const options = [
    {
      choice: null,
      label: t('importSettings.automatic'),
      description: t('importSettings.automaticHint'),
    },
    ...TYPE_CHOICES.map(choice => ({
      choice,
      label: t(`importSettings.choices.${choice}.label`),
      description: t(`importSettings.choices.${choice}.example`),
    })),
  ];

  async function choose(choice: TypeChoice | null) {
    setSaving(choice);
    setFailure(undefined);

    try {
      await imports.retype({ sheetId, columns: [column.index], choice });
      onChanged();
      onClose();
    } catch (error) {
      setFailure(userMessage(error));
      setSaving(undefined);
    }
  }

  return (
    <BottomSheet
      title={column.name}
      footer={failure ? <Banner tone="danger" message={failure} /> : undefined}
      onClose={onClose}
    >
      <Stack>
        {options.map(({ choice, ...words }) => (
          <MenuRow
            key={words.label}
            {...words}
            {...(saving === choice && { trailing: <Spinner /> })}
            selected={choice === current}
            disabled={saving !== undefined}
            onPress={() => choose(choice)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
