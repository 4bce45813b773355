import type { ReactElement, ReactNode } from "react";
import { QueryContent, Screen, type QueryState } from "../../../components/ui";

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders its own `Screen`. */
  children(data: Data): ReactNode;
}

/** Shows a query's loading and failure states in a titled screen. */
export function QueryScreen<Data>({
  title,
  query,
  children
}: QueryScreenProps<Data>): ReactElement {
  return (
    <QueryContent
      query={query}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {children}
    </QueryContent>
  );
}
