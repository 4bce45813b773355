import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { StockOperationSummary } from "../queries";
import { MOVE_TILES } from "./StockMoveRow";

export function StockOperationRow({
  operation,
  onPress
}: {
  operation: StockOperationSummary;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const { kind, lineCount: count, reason } = operation;
  const title = t(`inventory.operations.${kind}`, {
    count,
    name: operation.firstProductName,
    reason: reason && t(`inventory.causes.${reason}`),
    fromLocation: operation.locationName,
    toLocation: operation.toLocationName
  });
  return (
    <ListRow
      title={title}
      subtitle={`${formatDateTime(operation.occurredAt)} · ${operation.userName}`}
      leading={<IconTile {...MOVE_TILES[kind === "adjustment" ? "adjust" : kind]} />}
      onPress={onPress}
    />
  );
}
