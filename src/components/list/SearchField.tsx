import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Input } from '../forms/Input';

export interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. Defaults to "Search". */
  placeholder?: string;
  onFilterPress?: () => void;
  activeFilterCount?: number;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  activeFilterCount = 0,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = placeholder ?? t('search.label');
  const hasFilters = activeFilterCount > 0;
  return (
    <Row gap="sm">
      <View style={{ flex: 1 }}>
        <Input
          role="searchbox"
          variant="search"
          label={label}
          placeholder={label}
          icon={Search}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            value !== '' && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('search.clear')}
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      </View>
      {onFilterPress && (
        <View>
          <IconButton
            icon={SlidersHorizontal}
            tone={hasFilters ? 'accent' : undefined}
            label={
              hasFilters
                ? t('search.activeFilters', { count: activeFilterCount })
                : t('search.filters')
            }
            onPress={onFilterPress}
          />
          <CountBadge count={activeFilterCount} tone="accent" />
        </View>
      )}
    </Row>
  );
}
