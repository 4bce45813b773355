import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useNow } from "../../../services/useNow";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { SeatingSheet, type SeatingValues } from "../components/SeatingSheet";
import { TableTile } from "../components/TableTile";
import { ELAPSED_REFRESH_MS, formatElapsedTime, ORDER_KIND_STYLES } from "../orderDisplay";
import { useFloorQuery, type DiningTable, type OpenOrder, type OrderSummary } from "../queries";

const DEFAULT_COVER_COUNT = 2;

function SetupMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="cog-outline"
        label={t("openOrders.floor.setUp")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t("openOrders.floor.setUp")}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t("openOrders.tables.title"),
              icon: "table-chair",
              onPress: () => navigation.navigate("DiningTableList")
            },
            {
              label: t("openOrders.options.title"),
              hint: t("openOrders.options.hint"),
              icon: "tune-variant",
              tone: "orange",
              onPress: () => navigation.navigate("OptionGroupList")
            }
          ]}
        />
      )}
    </>
  );
}

function TabRow({ order, now }: { order: OrderSummary; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  return (
    <ListRow
      title={order.name}
      subtitle={`${t(`openOrders.kinds.${order.kind}`)} · ${formatElapsedTime(order.openedAt, now)}`}
      leading={<IconTile {...ORDER_KIND_STYLES[order.kind]} />}
      onPress={() => navigation.navigate("OpenOrder", { orderId: order.id })}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(order.unpaidTotal)}</Text>
          {order.readyQty > 0 && (
            <StatusBadge
              label={t("openOrders.readyCount", { count: order.readyQty })}
              tone="green"
            />
          )}
        </>
      }
    />
  );
}

export function FloorScreen({ navigation }: ScreenProps<"Floor">): ReactElement {
  const { t } = useTranslation();
  const { location, hasPermission } = useWorkspace();
  const query = useFloorQuery();
  const now = useNow(ELAPSED_REFRESH_MS);
  const [seating, setSeating] = useState<SeatingValues | null>(null);
  const canManage = hasPermission("openOrders.manage");

  function renderTable(table: DiningTable): ReactElement {
    const order = query.data?.orders.find(({ tableId }) => tableId === table.id);
    const coverCount = Math.min(DEFAULT_COVER_COUNT, table.seatCount);
    return (
      <TableTile
        key={table.id}
        table={table}
        order={order}
        now={now}
        onPress={() =>
          order
            ? navigation.navigate("OpenOrder", { orderId: order.id })
            : setSeating({ kind: "table", tableId: table.id, name: table.name, coverCount })
        }
      />
    );
  }

  function showOrder({ id: orderId }: OpenOrder): void {
    setSeating(null);
    navigation.navigate("OpenOrder", { orderId });
  }

  return (
    <Screen
      title={t("openOrders.floor.title")}
      subtitle={location.name}
      isGrouped
      actions={
        <>
          {hasPermission("openOrders.prepare") && (
            <IconButton
              icon="chef-hat"
              label={t("openOrders.kitchen.title")}
              onPress={() => navigation.navigate("Kitchen")}
            />
          )}
          {canManage && <SetupMenu />}
        </>
      }
    >
      <QueryContent query={query}>
        {({ tables, orders }) => {
          const tabs = orders.filter(order => !order.tableId);
          if (tables.length === 0 && tabs.length === 0) {
            return (
              <EmptyState
                icon="table-chair"
                title={t("openOrders.tables.emptyTitle")}
                message={t(
                  canManage ? "openOrders.tables.emptyMessage" : "openOrders.floor.askManager"
                )}
                action={
                  canManage && {
                    label: t("openOrders.tables.title"),
                    variant: "tonal",
                    onPress: () => navigation.navigate("DiningTableList")
                  }
                }
              />
            );
          }
          return (
            <ScrollContent onRefresh={query.refetch}>
              {[...new Set(tables.map(table => table.area))].map(area => (
                <Section key={area} title={area || t("openOrders.floor.title")}>
                  <Row align="stretch" justify="space-between" style={styles.grid}>
                    {tables.filter(table => table.area === area).map(renderTable)}
                  </Row>
                </Section>
              ))}
              {tabs.length > 0 && (
                <Section title={t("openOrders.floor.tabs")}>
                  <RowGroup>
                    {tabs.map(order => (
                      <TabRow key={order.id} order={order} now={now} />
                    ))}
                  </RowGroup>
                </Section>
              )}
            </ScrollContent>
          );
        }}
      </QueryContent>
      <ScreenFooter>
        <Button
          label={t("openOrders.floor.newTab")}
          icon="plus"
          requiresConnection
          onPress={() => setSeating({ kind: "tab", tableId: null, name: "", coverCount: 1 })}
        />
      </ScreenFooter>
      {seating && (
        <SeatingSheet values={seating} onSaved={showOrder} onClose={() => setSeating(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: "wrap", rowGap: spacing.md } });
