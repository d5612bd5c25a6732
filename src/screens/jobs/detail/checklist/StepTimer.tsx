import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useDevice } from '@/device/DeviceContext';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useFormat } from '@/i18n/useFormat';
import type { Theme } from '@/theme/theme';
import type { Tone } from '@/theme/tones';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { formatCountdown, STEP_TIMERS, withoutTimer, withTimer } from './stepTimers.model';

const REFRESH_INTERVAL_MS = 1000;

interface TimerButtonProps {
  icon: LucideIcon;
  text: string;
  tone: Tone;
  accessibilityLabel: string;
  onPress: () => void;
}

function TimerButton({ icon, text, tone, ...props }: TimerButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      onPress={props.onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="label" tone={tone} isTabular>
        {text}
      </Text>
    </Touchable>
  );
}

interface CountdownProps {
  endsAtMs: number;
  stepNumber: number;
  onStop: () => void;
}

function Countdown({ endsAtMs, stepNumber, onStop }: CountdownProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { feedback } = useDevice();
  const remainingMs = endsAtMs - useNow(REFRESH_INTERVAL_MS).getTime();
  const hasEnded = remainingMs <= 0;
  const text = hasEnded ? t('checklist.timeUp') : formatCountdown(remainingMs);

  useEffect(() => {
    if (hasEnded) feedback.playHaptic('warning');
  }, [hasEnded, feedback]);

  return (
    <TimerButton
      icon={hasEnded ? BellRing : CircleStop}
      tone={hasEnded ? 'danger' : 'accent'}
      text={text}
      accessibilityLabel={t('checklist.stopTimer', { number: stepNumber, remaining: text })}
      onPress={onStop}
    />
  );
}

interface StepTimerProps {
  timerId: string;
  minutes: number;
  stepNumber: number;
}

export function StepTimer({ timerId, minutes, stepNumber }: StepTimerProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { clock } = useRuntime();
  const duration = useFormat().duration(minutes);
  const [timers, setTimers] = useStoredValue(STEP_TIMERS);
  const endsAtMs = timers[timerId];

  if (endsAtMs !== undefined) {
    const stopTimer = (): void => void setTimers(withoutTimer(timers, timerId));
    return <Countdown endsAtMs={endsAtMs} stepNumber={stepNumber} onStop={stopTimer} />;
  }
  return (
    <TimerButton
      icon={Timer}
      tone="neutral"
      text={duration}
      accessibilityLabel={t('checklist.startTimer', { duration, number: stepNumber })}
      onPress={() => void setTimers(withTimer(timers, timerId, minutes, clock.getNow()))}
    />
  );
}

const createStyles = ({ radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      minWidth: sizes.checklistRow,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.control,
    },
  });
