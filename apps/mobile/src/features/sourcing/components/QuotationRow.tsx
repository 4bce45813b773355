import type { ReactElement } from "react";
import { Avatar, ListRow, StatusBadge, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import type { ComparedQuotation } from "../quotationComparison";
import { formatLeadTime, getComparisonBadges } from "../sourcingDisplay";

interface QuotationRowProps {
  requestId: string;
  quotation: ComparedQuotation;
}

export function QuotationRow({ requestId, quotation }: QuotationRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatMoney } = useTradeFormatters(quotation.currency);
  const { seller, total, leadDayCount } = quotation;
  const [badge] = getComparisonBadges(quotation);
  return (
    <ListRow
      title={seller.name}
      subtitle={formatLeadTime(leadDayCount)}
      leading={<Avatar name={seller.name} url={seller.logoUrl} size={44} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(total)}</Text>
          {badge && <StatusBadge {...badge} />}
        </>
      }
      onPress={() => navigation.navigate("SourcingQuotation", { requestId, sellerId: seller.id })}
    />
  );
}
