import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <Row
      gap="none"
      style={{
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingBottom: subtitle ? spacing.lg : spacing.sm,
      }}
    >
      <Stack flex={1} gap="none">
        <Text role="heading" variant="sectionTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      <IconButton variant="plain" icon={X} label={t('actions.close')} onPress={onClose} />
    </Row>
  );
}
