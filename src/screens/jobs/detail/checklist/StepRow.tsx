import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { SopStep } from '@domain/jobs';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import { useRecord, useReplica } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { getMemberName } from '../../job.view';
import { StepPhoto } from './StepPhoto';
import { StepTimer } from './StepTimer';

interface StepRowProps {
  jobId: string;
  step: SopStep;
  stepNumber: number;
  isEditable: boolean;
}

const MARK_SIZE = 32;

/** Reads its own tick from the replica, so that ticking it renders no other row. */
export const StepRow = memo(function StepRow({
  jobId,
  step,
  stepNumber,
  isEditable,
}: StepRowProps): ReactElement {
  const format = useFormat();
  const styles = useStyles(createStyles);
  const mutate = useMutate();
  const { feedback } = useDevice();
  const check = useReplica(
    useShallow(({ jobs }) =>
      jobs.get(jobId)?.stepChecks.find(({ sopStepId }) => sopStepId === step.id),
    ),
  );
  const member = useRecord('members', check?.doneBy);
  const isDone = check !== undefined;
  const { photoKey, minutes } = step;
  const hasTimer = minutes !== null && minutes > 0 && isEditable && !isDone;

  function toggleStep(): void {
    feedback.playHaptic(isDone ? 'selection' : 'success');
    void mutate('setStepCheck', { jobId, sopStepId: step.id, isDone: !isDone });
  }

  return (
    <Row gap="none">
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        disabled={!isEditable}
        onPress={toggleStep}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View aria-hidden style={[styles.mark, isDone && styles.doneMark]}>
          {isDone ? (
            <Icon icon={Check} color="surface" />
          ) : (
            <Text variant="label" isTabular allowFontScaling={false}>
              {stepNumber}
            </Text>
          )}
        </View>
        <Stack flex={1} gap="none">
          <Text color={isDone ? 'muted' : 'heading'}>{step.text}</Text>
          {check && (
            <Text variant="secondary" tone="success">
              {joinDetails([getMemberName(member), format.time(check.doneAt)])}
            </Text>
          )}
        </Stack>
      </Pressable>
      {(photoKey !== null || hasTimer) && (
        <Stack gap="xs" align="center" style={styles.accessories}>
          {photoKey !== null && (
            <StepPhoto storageKey={photoKey} stepText={step.text} stepNumber={stepNumber} />
          )}
          {hasTimer && (
            <StepTimer timerId={`${jobId}/${step.id}`} minutes={minutes} stepNumber={stepNumber} />
          )}
        </Stack>
      )}
    </Row>
  );
});

const createStyles = ({ colors, tones, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.checklistRow + spacing.sm,
      paddingVertical: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
    },
    pressed: { backgroundColor: tones.neutral.tint },
    mark: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.borderStrong,
    },
    doneMark: { borderColor: tones.success.foreground, backgroundColor: tones.success.foreground },
    accessories: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  });
