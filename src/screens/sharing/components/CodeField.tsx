import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Stack, Text } from '../../../components';
import { CODE_LENGTH } from '../../../core/sharing/pairing/rules';
import { useTheme } from '../../../theme';
import { useDigitStyles } from './digitStyles';

interface CodeFieldProps {
  ref: Ref<OtpInputRef>;
  error?: string;
  onChange(code: string): void;
  onSubmit(): void;
}

export function CodeField({ ref, error, onChange, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useDigitStyles();
  const { dark } = useTheme();
  const label = t('sharing.code.label');

  return (
    <Stack gap="xs">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>

      <OtpInput
        ref={ref}
        hideStick
        type="numeric"
        autoFocus={false}
        numberOfDigits={CODE_LENGTH}
        onTextChange={onChange}
        textProps={{ style: styles.typedDigit }}
        textInputProps={{
          'aria-label': label,
          autoComplete: 'off',
          keyboardAppearance: dark ? 'dark' : 'light',
          onSubmitEditing: onSubmit,
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: StyleSheet.flatten([
            styles.box,
            styles.typed,
            !!error && styles.invalid,
          ]),
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: styles.digit,
        }}
      />

      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}
