import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ProgressBar,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import {
  CODE_LIFETIME_MS,
  codeStatus,
  MAX_WRONG_ATTEMPTS,
  msLeft,
} from '../../../core/sharing/pairing/rules';
import { useShareSession } from '../useShareSession';
import { useDigitStyles } from './digitStyles';

/** The code with its countdown, or why there is none. */
export function PairingCode() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const session = useShareSession();
  const now = useNow();

  const renew = {
    icon: 'refresh',
    label: t('sharing.code.renew'),
    onPress: () => sharing.session.renewCode().catch(toast.error),
  } as const;

  const status = codeStatus(session, now);
  if (status !== 'live') {
    return (
      <>
        <Banner
          tone={status === 'locked' ? 'danger' : 'neutral'}
          icon={status === 'locked' ? 'lock-outline' : 'timer-off-outline'}
          title={t(`sharing.code.${status}.title`)}
          message={t(`sharing.code.${status}.message`)}
        />
        <Button variant="soft" {...renew} />
      </>
    );
  }

  const left = msLeft(session, now);
  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('sharing.code.step')}
      </Text>
      <Digits code={session.pairingCode} />

      <Stack row gap="md">
        <Stack grow gap="xs">
          <Text variant="caption" tone="secondary">
            {t('sharing.code.expiresIn', { time: asClock(left) })}
          </Text>
          <ProgressBar
            label={t('sharing.code.timeLeft')}
            value={left / CODE_LIFETIME_MS}
          />
        </Stack>
        <Button compact variant="text" {...renew} />
      </Stack>

      {session.wrongAttempts > 0 && (
        <Banner
          tone="warning"
          message={t('sharing.code.wrongAttempts', {
            wrong: session.wrongAttempts,
            most: MAX_WRONG_ATTEMPTS,
          })}
        />
      )}
    </>
  );
}

function Digits({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useDigitStyles();
  const digits = [...code];

  return (
    <Stack
      row
      accessible
      role="img"
      aria-label={t('sharing.code.spoken', { digits: digits.join(' ') })}
      style={styles.row}
    >
      {digits.map((digit, at) => (
        <Stack key={at} center style={[styles.box, styles.shown]}>
          <Text tone="primary" style={styles.digit}>
            {digit}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

/** The time, with a render every second. */
function useNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  return Date.now();
}

/** `9:05` */
function asClock(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
