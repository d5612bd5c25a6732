import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Fab, type FabProps } from '../layout/Fab';
import type { ScreenProps } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useIsScrolled } from '../layout/useIsScrolled';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ListCell } from './ListCell';
import { ListSkeleton } from './ListSkeleton';
import { SearchField, type SearchFieldProps } from './SearchField';

/** An entry of `items` that `ListScreen` renders itself, as a heading over the items after it. */
export interface ListSection {
  sectionTitle: string;
  sectionDetail?: string;
}

export interface ListScreenProps<Item> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'onBack' | 'headerActions' | 'footer' | 'onRefresh'
> {
  fab?: FabProps;
  items: readonly (Item | ListSection)[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  search?: SearchFieldProps;
  /** Chips, segments or a summary, under the search field. Scrolls with the list. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  emptyState: EmptyStateProps;
  /** Whether a chip or segment hides items. The search text and its filter count already do. */
  isFiltered?: boolean;
  isLoading?: boolean;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  /** The screen's sheets. */
  children?: ReactNode;
}

function isSection(entry: object): entry is ListSection {
  return 'sectionTitle' in entry;
}

export function ListScreen<Item extends object>(props: ListScreenProps<Item>): ReactElement {
  const { items, getKey, renderItem, search, listHeader, fab, footer, isLoading = false } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isScrolled, handleScroll] = useIsScrolled();
  const refreshControl = useRefreshControl(props.onRefresh);
  const paddingBottom = useBottomPadding(fab !== undefined);
  const hasCriteria = Boolean(
    props.isFiltered || search?.value.trim() || search?.activeFilterCount,
  );
  const isCreateActionShown =
    items.length === 0 && !isLoading && !hasCriteria && props.emptyState.action !== undefined;

  function renderEntry(entry: Item | ListSection): ReactElement {
    if (!isSection(entry)) return <View style={styles.item}>{renderItem(entry)}</View>;
    return (
      <Row justify="space-between" style={styles.section}>
        <Text role="heading" variant="bodyStrong">
          {entry.sectionTitle}
        </Text>
        {entry.sectionDetail ? (
          <Text variant="secondary" isTabular>
            {entry.sectionDetail}
          </Text>
        ) : null}
      </Row>
    );
  }

  function renderEmptyList(): ReactElement {
    if (isLoading)
      return (
        <View style={styles.item}>
          <ListSkeleton />
        </View>
      );
    const noResults: EmptyStateProps = {
      icon: SearchX,
      tone: 'neutral',
      title: t('search.noResultsTitle'),
      message: t('search.noResultsMessage'),
    };
    const isError = props.emptyState.onRetry !== undefined;
    return (
      <View style={styles.empty}>
        <EmptyState {...(hasCriteria && !isError ? noResults : props.emptyState)} />
      </View>
    );
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          isLarge
          title={props.title}
          subtitle={props.subtitle}
          isScrolled={isScrolled}
          onBack={props.onBack}
          actions={props.headerActions}
        />
      }
    >
      <View style={styles.body}>
        <FlashList
          CellRendererComponent={ListCell}
          data={isLoading ? [] : items}
          keyExtractor={(entry) =>
            isSection(entry) ? `section:${entry.sectionTitle}` : getKey(entry)
          }
          getItemType={(entry) => (isSection(entry) ? 'section' : 'item')}
          renderItem={({ item }) => renderEntry(item)}
          // Anchoring to a visible row would scroll the list when a search or a new record changes it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScroll={handleScroll}
          onEndReached={props.onEndReached}
          refreshControl={refreshControl}
          ListHeaderComponent={
            <Stack gap="sm" style={styles.header}>
              {search && <SearchField {...search} />}
              {listHeader}
            </Stack>
          }
          ListEmptyComponent={renderEmptyList()}
          ListFooterComponent={
            <Stack style={[styles.item, { paddingBottom }]}>
              {props.isLoadingMore && <ListSkeleton rowCount={1} />}
              {props.listFooter}
            </Stack>
          }
        />
        {fab && !isCreateActionShown && <Fab {...fab} />}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {props.children}
    </ScreenFrame>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    body: { flex: 1 },
    header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    item: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
    section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    empty: { minHeight: 380 },
  });
