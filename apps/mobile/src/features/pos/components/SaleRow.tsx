import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { Schemas } from "../../../services/api/types";
import type { QueuedItem } from "../../../services/offlineQueue";
import { useWorkspace } from "../../business/workspace";
import { METHOD_STYLES } from "../payment";
import { SyncBadge, RefundBadge } from "./SaleBadges";

interface SaleRowProps {
  sale: Schemas["SaleSummary"];
  queuedSale?: QueuedItem<unknown>;
}

export function SaleRow({ sale, queuedSale }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDateTime } = useWorkspace();
  const methods = sale.tenders.map(tender => t(`pos.methods.${tender.method}`)).join(" + ");
  return (
    <ListRow
      title={sale.number}
      subtitle={[formatDateTime(sale.createdAt), methods, sale.contactName]
        .filter(Boolean)
        .join(" · ")}
      leading={<IconTile {...METHOD_STYLES[sale.tenders[0]?.method ?? "cash"]} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(sale.total)}</Text>
          {queuedSale ? <SyncBadge queuedSale={queuedSale} /> : <RefundBadge sale={sale} />}
        </>
      }
      onPress={() => navigation.navigate("Receipt", { saleId: sale.id })}
    />
  );
}
