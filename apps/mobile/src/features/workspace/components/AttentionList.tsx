import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useDocumentAttentionItems } from "../../documents/workspaceEntries";
import { usePosAttentionItems } from "../../pos/workspaceEntries";
import { useProductAttentionItems } from "../../products/workspaceEntries";
import { useHrAttentionItems } from "../../hr/workspaceEntries";
import { useJobsAttentionItems } from "../../jobs/workspaceEntries";
import { useCrmAttentionItems } from "../../crm/workspaceEntries";
import { useMarketplaceAttentionItems } from "../../marketplace/workspaceEntries";
import { useProjectsAttentionItems } from "../../projects/workspaceEntries";
import { useOpenOrdersAttentionItems } from "../../openOrders/workspaceEntries";
import { useDeliveryRunsAttentionItems } from "../../deliveryRuns/workspaceEntries";

// A longer list would push the tools off the screen.
const COLLAPSED_ITEM_COUNT = 3;

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = [
    ...usePosAttentionItems(),
    ...useMarketplaceAttentionItems(),
    ...useDocumentAttentionItems(),
    ...useOpenOrdersAttentionItems(),
    ...useDeliveryRunsAttentionItems(),
    ...useProductAttentionItems(),
    ...useCrmAttentionItems(),
    ...useHrAttentionItems(),
    ...useJobsAttentionItems(),
    ...useProjectsAttentionItems()
  ].filter(item => item.count > 0);
  if (items.length === 0) return null;
  const hiddenCount = items.length - COLLAPSED_ITEM_COUNT;
  return (
    <Section title={t("workspace.needsAttention")}>
      <RowGroup>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(
          ({ title, subtitle, icon, tone, onPress }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={onPress}
            />
          )
        )}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={isExpanded ? t("workspace.showFewer") : t("workspace.showMore", { hiddenCount })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
