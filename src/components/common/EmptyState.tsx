import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme/tones';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Makes this an error state with a Retry button. */
  onRetry?: () => void;
  /** For use inside a card. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  onRetry,
  icon = onRetry ? CircleAlert : Inbox,
  isCompact = false,
  tone = isCompact ? 'neutral' : 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const size = isCompact ? 'small' : 'regular';
  return (
    <Stack
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'lg'}
      padding={isCompact ? 'lg' : 'xxl'}
      style={!isCompact && { flexGrow: 1 }}
    >
      <IconTile icon={icon} tone={onRetry ? 'danger' : tone} size={isCompact ? 44 : 64} />
      <Stack gap="xs" style={{ maxWidth: 300 }}>
        <Text variant={isCompact ? 'bodyStrong' : 'sectionTitle'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'secondary' : 'body'} color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action ?? secondaryAction ?? onRetry) && (
        <Stack gap="xs" style={!isCompact && { minWidth: 200 }}>
          {onRetry && (
            <Button
              variant="secondary"
              size={size}
              icon={RotateCw}
              label={t('actions.retry')}
              onPress={onRetry}
            />
          )}
          {action && (
            <Button variant={isCompact ? 'secondary' : 'primary'} size={size} {...action} />
          )}
          {secondaryAction && <Button variant="ghost" size={size} {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}
