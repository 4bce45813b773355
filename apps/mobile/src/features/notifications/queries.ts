import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { NotificationKind } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";

export type Notification = Schemas["Notification"];

const NOTIFICATIONS_QUERY_KEY = ["notifications"];
const SETTINGS_QUERY_KEY = ["notificationSettings"];
const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useNotificationsQuery(): PagedQuery<Notification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, "list"],
    fetchPage: (cursor, signal) => api.get("/me/notifications", { query: { cursor }, signal })
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, "unreadCount"],
    queryFn: ({ signal }) => api.get("/me/notifications/unread-count", { signal }),
    refetchInterval: UNREAD_POLL_INTERVAL_MS
  });
  return data?.unreadCount ?? 0;
}

/** A null id marks every notification. */
export function useMarkRead(): UseMutationResult<void, Error, string | null> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: notificationId => api.post("/me/notifications/read", { body: { notificationId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY })
  });
}

export function useNotificationSettingsQuery(): UseQueryResult<{ mutedKinds: NotificationKind[] }> {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/me/notification-settings", { signal })
  });
}

export function useSetKindMuted(kind: NotificationKind): UseMutationResult<void, Error, boolean> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: isMuted =>
      api.put("/me/notification-settings/{kind}", { path: { kind }, body: { isMuted } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY })
  });
}
