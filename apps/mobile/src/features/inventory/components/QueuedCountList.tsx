import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  Gutter,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
  StatusBadge
} from "../../../components/ui";
import { describeProblem } from "../../../i18n/describeError";
import { useAccount } from "../../../services/account";
import type { QueuedItem } from "../../../services/offlineQueue";
import { getCountQueue, useQueuedCounts, type QueuedCount } from "../countQueue";
import { useDiscardCountConfirmation } from "../useDiscardCountConfirmation";
import { MOVE_TILES } from "./StockMoveRow";

function QueuedCountRow({
  item: { payload, problem }
}: {
  item: QueuedItem<QueuedCount>;
}): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardCountConfirmation();
  const queue = getCountQueue(useAccount());
  const count = payload.lines.length;

  async function discardCount(): Promise<void> {
    const isConfirmed = await confirmDiscard(count);
    if (isConfirmed) queue.removeItem(payload.id);
  }

  return (
    <Column>
      <ListRow
        title={t("inventory.operations.count", { count })}
        subtitle={problem ? describeProblem(problem) : t("inventory.count.savedOnPhone")}
        leading={<IconTile {...MOVE_TILES.count} />}
        trailing={
          <StatusBadge
            tone={problem ? "red" : "amber"}
            label={t(problem ? "inventory.count.notSaved" : "inventory.count.waiting")}
          />
        }
      />
      {problem && (
        <Gutter>
          <Row gap="sm">
            <Button
              label={t("common.discard.confirm")}
              variant="danger"
              isFlexible
              onPress={discardCount}
            />
            <Button
              label={t("common.retry")}
              variant="tonal"
              isFlexible
              onPress={() => queue.retryItem(payload.id)}
            />
          </Row>
        </Gutter>
      )}
    </Column>
  );
}

/** Renders nothing while every count has synced. */
export function QueuedCountList(): ReactElement | null {
  const { t } = useTranslation();
  const items = useQueuedCounts();
  if (items.length === 0) return null;
  return (
    <Section title={t("inventory.count.queueTitle")}>
      <RowGroup>
        {items.map(item => (
          <QueuedCountRow key={item.payload.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
