import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useWorkspace } from "../../business/workspace";
import { formatElapsedTime, ITEM_STATUS_STYLES } from "../orderDisplay";
import type { DiningTable, OrderSummary } from "../queries";

interface TableTileProps {
  table: DiningTable;
  order: OrderSummary | undefined;
  now: Date;
  onPress(): void;
}

export function TableTile({ table, order, now, onPress }: TableTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatMoney } = useWorkspace();
  const isReady = order !== undefined && order.readyQty > 0;
  const tone = order && (isReady ? "green" : "blue");
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tone ? tones[tone].tint : colors.cardBackground }]}
    >
      <Column>
        <Row justify="space-between" gap="xs">
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {table.name}
          </Text>
          {order && (isReady || order.preparingQty > 0) && (
            <Icon
              name={ITEM_STATUS_STYLES[isReady ? "ready" : "sent"].icon}
              tone={tone}
              size={20}
            />
          )}
        </Row>
        <Text variant="secondary" tone={tone}>
          {order
            ? `${t("openOrders.coverCount", { count: order.coverCount })} · ${formatElapsedTime(order.openedAt, now)}`
            : t("openOrders.seatCount", { count: table.seatCount })}
        </Text>
      </Column>
      {order ? (
        <Row justify="space-between" style={styles.figures}>
          <Text variant="screenTitle" tone={tone}>
            {formatMoney(order.unpaidTotal)}
          </Text>
          {isReady && (
            <Text variant="badge" tone={tone}>
              {t("openOrders.readyCount", { count: order.readyQty })}
            </Text>
          )}
        </Row>
      ) : (
        <Text variant="label">{t("openOrders.floor.free")}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: "48.5%",
    minHeight: 100,
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.card,
    justifyContent: "space-between"
  },
  name: { flex: 1, minWidth: 0 },
  figures: { flexWrap: "wrap" }
});
