import type { ReactElement, ReactNode } from "react";
import { getProblem } from "../../services/api/requestError";
import { DetailSkeleton } from "./Skeleton";
import { AccessDeniedState, ErrorState, NotFoundState, OfflineState } from "./States";

/** The part of a TanStack Query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  /** Wraps every state but the data, for content that renders its own `Screen`. */
  renderFrame?(state: ReactElement): ReactElement;
  children(data: Data): ReactNode;
}

/** Renders the data, even if cached, or else the loading, offline, denied, missing or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <DetailSkeleton />,
  renderFrame = state => state,
  children
}: QueryContentProps<Data>): ReactNode {
  const status = getProblem(query.error)?.status;
  if (status === 403) return renderFrame(<AccessDeniedState />);
  // A 422 on a read means that a link's id is malformed.
  if (status === 404 || status === 422) return renderFrame(<NotFoundState />);
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return renderFrame(<OfflineState />);
  if (query.error)
    return renderFrame(<ErrorState error={query.error} onRetry={() => query.refetch()} />);
  return renderFrame(skeleton);
}
