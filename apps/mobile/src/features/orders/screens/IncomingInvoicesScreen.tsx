import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, EmptyState, ListRow, PagedList, Screen, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { useIncomingInvoiceListQuery } from "../queries";

export function IncomingInvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  return (
    <Screen title={t("orders.incoming.title")}>
      <PagedList
        query={useIncomingInvoiceListQuery()}
        renderItem={({ id, number, sellerName, total, dueDate }) => (
          <ListRow
            title={sellerName}
            subtitle={joinDetails([
              number,
              dueDate && t("orders.document.dates.invoice", { date: formatDay(dueDate) })
            ])}
            leading={<Avatar name={sellerName} size={44} />}
            trailing={<Text variant="rowTitle">{formatMoney(total)}</Text>}
            onPress={() => navigation.navigate("TradeDocument", { documentId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-check-outline"
            title={t("orders.incoming.emptyTitle")}
            message={t("orders.incoming.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
