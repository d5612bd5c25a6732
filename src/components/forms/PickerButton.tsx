import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createInputStyles } from './inputStyles';

interface PickerButtonProps {
  label: string;
  valueText?: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** Looks like an input and opens a picker. Its accessible name is "`label`, `valueText`". */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  isInvalid,
  isDisabled,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createInputStyles);
  return (
    <Touchable
      aria-label={valueText ? `${label}, ${valueText}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.box,
        { minHeight: 50, paddingVertical: spacing.sm },
        isInvalid && styles.invalid,
      ]}
    >
      <Text color={valueText ? 'heading' : 'muted'} numberOfLines={2} style={{ flex: 1 }}>
        {valueText || (placeholder ?? t('picker.placeholder'))}
      </Text>
      <Icon icon={icon} size={18} />
    </Touchable>
  );
}
