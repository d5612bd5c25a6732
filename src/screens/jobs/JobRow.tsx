import Car from 'lucide-react-native/icons/car';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateTotals } from '@domain/totals';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { getChecklistProgress, getMemberName, getServicesSummary } from './job.view';
import { JobStatusPill } from './JobStatusPill';
import { getTimeColumn } from './list/jobList.view';

interface JobRowProps {
  job: Job;
  /** `plain` has no card of its own, for a divided `SectionCard`. */
  variant?: 'card' | 'plain';
  /** Leaves out the date, under a heading that gives it. */
  isTimeOnly?: boolean;
  onLongPress?: () => void;
}

/** Keeps the time column at one width, so that the rows line up. */
const MAX_TIME_FONT_SCALE = 1.15;

/** Names the assignee. A detailer is always that person, so they get what finds the vehicle. */
function JobCaption({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const canManage = usePermission('job:manage');
  const assignee = useRecord('members', job.assigneeId);
  const assigneeName = job.assigneeId ? getMemberName(assignee) : t('unassigned');
  const text = canManage ? assigneeName : (job.vehicle.plate ?? job.vehicle.color ?? '');
  return (
    <Row flex={1} gap="xs">
      {text !== '' && <Icon icon={canManage ? UserRound : Car} size={14} />}
      <Text variant="secondary" numberOfLines={1} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

/** Opens the job when pressed. */
export function JobRow({
  job,
  variant = 'card',
  isTimeOnly = false,
  onLongPress,
}: JobRowProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const canReadMoney = usePermission('money:read');
  const timeColumn = getTimeColumn(job, format, { today: useToday(), isTimeOnly });
  const { doneCount, stepCount } = getChecklistProgress(job);

  const row = (
    <Touchable
      onPress={() => navigation.push('JobDetail', { jobId: job.id })}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <Stack gap="none" align="center" justify="center" style={styles.time}>
        <Text
          variant="bodyStrong"
          align="center"
          isTabular
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        >
          {timeColumn.title}
        </Text>
        {timeColumn.caption ? (
          <Text variant="label" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {timeColumn.caption}
          </Text>
        ) : null}
      </Stack>
      <Stack flex={1} gap="xs">
        <Row wrap gap="sm" align="flex-start" style={styles.heading}>
          <Text variant="rowTitle" style={styles.title}>
            {getVehicleTitle(job.vehicle)}
          </Text>
          {canReadMoney && (
            <Text variant="rowTitle" isTabular>
              {format.money(calculateTotals(job, format.settings.currency).total)}
            </Text>
          )}
        </Row>
        <Text variant="secondary" color="body" numberOfLines={2}>
          {joinDetails([job.client.name, getServicesSummary(job)])}
        </Text>
        <Row gap="xs">
          <JobCaption job={job} />
          <JobStatusPill job={job} />
        </Row>
        {job.status === 'in_progress' && stepCount > 0 && (
          <Row gap="sm">
            <Stack flex={1}>
              <ProgressBar label={t('checklist.progress')} progress={doneCount / stepCount} />
            </Stack>
            <Text variant="label" isTabular>
              {t('checklist.fraction', { doneCount, stepCount })}
            </Text>
          </Row>
        )}
      </Stack>
    </Touchable>
  );
  return variant === 'plain' ? row : <Card padding="none">{row}</Card>;
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingRight: spacing.lg,
    },
    time: {
      minWidth: 76,
      paddingHorizontal: spacing.xs,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    // The total moves under the title when it would leave the title less than this.
    title: { flexGrow: 1, flexBasis: 120 },
    heading: { rowGap: 0 },
  });
