import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { loadNextPage, type PagedQuery } from "../../services/usePagedQuery";
import { spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Button } from "./Button";
import { Divider } from "./Card";
import { QueryContent } from "./QueryContent";
import { ListSkeleton } from "./Skeleton";
import { useRefreshControl } from "./useRefreshControl";

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Replaces `query.data`, to add local items to the server's. */
  items?: Item[];
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function RowDivider(): ReactElement {
  return <Divider isInset />;
}

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.footer}
      />
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Button label={t("common.retry")} variant="plain" onPress={() => void query.fetchNextPage()} />
  );
}

/** A list with infinite scroll, pull to refresh and every query state. */
export function PagedList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  emptyState,
  header
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryContent query={{ ...query, data: items }} skeleton={<ListSkeleton />}>
      {data =>
        data.length === 0 && !header ? (
          emptyState
        ) : (
          <FlashList
            data={data}
            keyExtractor={item => item.id}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={RowDivider}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<ListFooter query={query} />}
            // By default a row added at the top would be inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
