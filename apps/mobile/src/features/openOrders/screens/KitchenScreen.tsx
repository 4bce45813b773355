import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  StatusBadge
} from "../../../components/ui";
import { useIsRealtimeConnected } from "../../../services/realtime/hooks";
import { useNow } from "../../../services/useNow";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { KitchenTicketCard } from "../components/KitchenTicketCard";
import { ELAPSED_REFRESH_MS } from "../orderDisplay";
import { useKitchenQuery } from "../queries";

export function KitchenScreen(): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const query = useKitchenQuery();
  const now = useNow(ELAPSED_REFRESH_MS);
  const isLive = useIsRealtimeConnected();
  return (
    <Screen
      title={t("openOrders.kitchen.title")}
      subtitle={
        query.data
          ? `${location.name} · ${t("openOrders.kitchen.ticketCount", { count: query.data.length })}`
          : location.name
      }
      isGrouped
      actions={
        <View style={styles.status}>
          {isLive ? (
            <StatusBadge label={t("openOrders.kitchen.live")} tone="green" icon="access-point" />
          ) : (
            <StatusBadge label={t("openOrders.kitchen.connecting")} tone="amber" />
          )}
        </View>
      }
    >
      <QueryContent query={query}>
        {tickets =>
          tickets.length === 0 ? (
            <EmptyState
              icon="chef-hat"
              title={t("openOrders.kitchen.emptyTitle")}
              message={t("openOrders.kitchen.emptyMessage")}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              {tickets.map(ticket => (
                <KitchenTicketCard
                  key={`${ticket.orderId}/${ticket.roundNumber}`}
                  ticket={ticket}
                  now={now}
                />
              ))}
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginRight: spacing.md } });
