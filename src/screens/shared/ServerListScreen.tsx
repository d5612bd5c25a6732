import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ListScreen, type ListScreenProps } from '@/components/list/ListScreen';
import type { ServerPages } from '@/hooks/useServerPages';

interface ServerListScreenProps<Item> extends Pick<
  ListScreenProps<Item>,
  'title' | 'subtitle' | 'onBack' | 'items' | 'getKey' | 'renderItem' | 'emptyState'
> {
  pages: ServerPages<Item>;
}

/** A list that pages from the server. A failure after the first page shows under the last row. */
export function ServerListScreen<Item extends object>({
  pages,
  ...listProps
}: ServerListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, hasMore, loadMore, refresh } = pages;
  const retryAction = { label: t('actions.retry'), onPress: hasMore ? loadMore : refresh };

  return (
    <ListScreen<Item>
      {...listProps}
      isLoading={pages.isLoading}
      isLoadingMore={pages.isLoadingMore}
      onEndReached={loadMore}
      onRefresh={refresh}
      listFooter={
        errorMessage !== null &&
        pages.items.length > 0 && (
          <Banner tone="warning" message={errorMessage} action={retryAction} />
        )
      }
    />
  );
}
