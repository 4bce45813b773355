import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { NotFoundScreen } from "../../../navigation/NotFoundScreen";
import { QueryScreen } from "../../settings/components/QueryScreen";

interface ListItemScreenProps<Item> {
  title: string;
  query: Pick<UseQueryResult, "error" | "isPaused" | "isFetching" | "refetch"> & {
    data: Item[] | undefined;
  };
  id: string;
  children(item: Item): ReactNode;
}

/** Shows one item of a list query, or "Not found" once an up-to-date list lacks it. */
export function ListItemScreen<Item extends { id: string }>({
  title,
  query,
  id,
  children
}: ListItemScreenProps<Item>): ReactElement {
  const { data: items, error, isPaused, isFetching, refetch } = query;
  const item = items?.find(item => item.id === id);
  if (items && !item && !isFetching && !isPaused && !error) return <NotFoundScreen />;
  return (
    <QueryScreen title={title} query={{ data: item, error, isPaused, refetch }}>
      {children}
    </QueryScreen>
  );
}
