import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section, type IconName } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useQueuedSales } from "../../pos/saleQueue";
import { useWorkspaceSummaryQuery } from "../queries";

interface AttentionItem {
  count: number;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId } = useWorkspace();
  const lowStockCount = useWorkspaceSummaryQuery().data?.lowStockCount ?? 0;
  const unsyncedCount = useQueuedSales().filter(
    item => item.payload.businessId === businessId
  ).length;

  const allItems: AttentionItem[] = [
    {
      count: unsyncedCount,
      title: t("workspace.unsyncedSales", { count: unsyncedCount }),
      subtitle: t("workspace.unsyncedSalesHint"),
      icon: "cloud-upload-outline",
      tone: "blue",
      onPress: () => navigation.navigate("ReceiptList")
    },
    {
      count: lowStockCount,
      title: t("workspace.lowStock", { count: lowStockCount }),
      subtitle: t("workspace.lowStockHint"),
      icon: "package-variant",
      tone: "amber",
      onPress: () => navigation.navigate("ProductList")
    }
  ];
  const items = allItems.filter(item => item.count > 0);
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
