import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useDocumentAttentionItems } from "../../documents/workspaceEntries";
import { usePosAttentionItems } from "../../pos/workspaceEntries";
import { useProductAttentionItems } from "../../products/workspaceEntries";
import { useHrAttentionItems } from "../../hr/workspaceEntries";
import { useJobsAttentionItems } from "../../jobs/workspaceEntries";
import { useCrmAttentionItems } from "../../crm/workspaceEntries";
import { useMarketplaceAttentionItems } from "../../marketplace/workspaceEntries";
import { useProjectsAttentionItems } from "../../projects/workspaceEntries";
import { useSourcingAttentionItems } from "../../sourcing/workspaceEntries";

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const items = [
    ...usePosAttentionItems(),
    ...useDocumentAttentionItems(),
    ...useHrAttentionItems(),
    ...useJobsAttentionItems(),
    ...useCrmAttentionItems(),
    ...useMarketplaceAttentionItems(),
    ...useProjectsAttentionItems(),
    ...useSourcingAttentionItems(),
    ...useProductAttentionItems()
  ].filter(item => item.count > 0);
  if (items.length === 0) return null;
  return (
    <Section title={t("workspace.needsAttention")}>
      <RowGroup>
        {items.map(({ title, subtitle, icon, tone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
