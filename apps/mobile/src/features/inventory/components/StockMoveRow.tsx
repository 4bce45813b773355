import type { ProductUnit } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, type IconName } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { StockMove } from "../queries";
import { DeltaText } from "./DeltaText";

export const MOVE_TILES = {
  sale: { icon: "cash-register", tone: "green" },
  refund: { icon: "cash-refund", tone: "amber" },
  purchase: { icon: "truck-outline", tone: "orange" },
  production: { icon: "factory", tone: "orange" },
  adjust: { icon: "plus-minus-variant", tone: "orange" },
  transfer: { icon: "swap-horizontal", tone: "blue" },
  count: { icon: "clipboard-check-outline", tone: "violet" }
} satisfies Record<StockMove["reason"] | "count", { icon: IconName; tone: Tone }>;

export function StockMoveRow({ move, unit }: { move: StockMove; unit: ProductUnit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDateTime, hasPermission } = useWorkspace();
  const { operationId, adjustmentCause, reason } = move;
  const canOpen = operationId !== null && hasPermission("inventory.count");
  return (
    <ListRow
      title={t(`inventory.causes.${adjustmentCause ?? reason}`)}
      subtitle={`${formatDateTime(move.occurredAt)} · ${move.locationName}`}
      leading={<IconTile {...MOVE_TILES[adjustmentCause === "count" ? "count" : reason]} />}
      trailing={<DeltaText delta={move.delta} unit={unit} />}
      onPress={canOpen ? () => navigation.navigate("StockOperation", { operationId }) : undefined}
    />
  );
}
