import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { ListRow } from '../list/ListRow';
import { SearchField } from '../list/SearchField';
import { createSearchIndex } from '../list/searchIndex';
import { useSearch } from '../list/useSearch';
import { BottomInset } from './BottomInset';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  figure?: string;
  icon?: LucideIcon;
  tone?: Tone;
  avatarName?: string;
  /** Searched, but not shown. */
  keywords?: string;
}

export interface PickerSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a first row that creates a record. `onPress` receives the search text. */
  createAction?: { label: string; onPress: (query: string) => void };
  /** Adds a row that clears the choice. */
  clearAction?: { label: string; onPress: () => void };
  emptyMessage?: string;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

function getSearchText({ label, description = '', keywords = '' }: PickerOption): string {
  return `${label} ${description} ${keywords}`;
}

function PickerContent<Value extends string>({
  onClose,
  title,
  options,
  value,
  onSelect,
  createAction,
  clearAction,
  emptyMessage,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(options, getSearchText), [options]);
  const matches = useSearch(searchIndex, query);
  const checkMark = (
    <View style={{ paddingRight: spacing.xs }}>
      <Icon icon={Check} tone="accent" />
    </View>
  );

  const hasTiles = options.some(({ icon, avatarName }) => icon ?? avatarName);

  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  const renderOption = (option: PickerOption<Value>) => (
    <ListRow
      key={option.value}
      variant="plain"
      title={option.label}
      subtitle={option.description}
      figure={option.figure}
      icon={option.icon}
      tone={option.tone}
      avatarName={option.avatarName}
      isSelected={option.value === value}
      trailing={option.value === value && checkMark}
      onPress={closeAndRun(() => onSelect(option.value))}
    />
  );

  const actionRows = (
    <>
      {createAction && (
        <ListRow
          variant="plain"
          icon={Plus}
          title={createAction.label}
          titleTone="accent"
          onPress={closeAndRun(() => createAction.onPress(query.trim()))}
        />
      )}
      {clearAction && query === '' && (
        <ListRow
          variant="plain"
          icon={hasTiles ? CircleOff : undefined}
          tone="neutral"
          title={clearAction.label}
          trailing={!value && checkMark}
          onPress={closeAndRun(clearAction.onPress)}
        />
      )}
    </>
  );

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <>
        {actionRows}
        {options.map(renderOption)}
        {options.length === 0 && (
          <EmptyState isCompact title={t('picker.empty')} message={emptyMessage} />
        )}
      </>
    );
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ flex: 1 }}
    >
      <SheetHeader title={title} onClose={onClose} />
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: PickerOption<Value>) => option.value}
        renderItem={({ item }: { item: PickerOption<Value> }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={actionRows}
        ListEmptyComponent={<EmptyState isCompact title={t('search.noResultsTitle')} />}
        ListFooterComponent={BottomInset}
      />
    </View>
  );
}

/** Closes itself on a choice. A long list gets a search field, which starts blank on each opening. */
export function PickerSheet<Value extends string>(
  props: PickerSheetProps<Value>,
): ReactElement | null {
  const { isOpen, onClose, title, options } = props;
  if (!isOpen) return null;
  const content = <PickerContent {...props} />;
  return options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? (
    <SheetModal onClose={onClose} isFullHeight>
      {content}
    </SheetModal>
  ) : (
    <Sheet isOpen onClose={onClose} title={title} isPadded={false}>
      {content}
    </Sheet>
  );
}
