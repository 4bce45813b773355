import Big from "big.js";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Avatar, Button, Column, Row, RowGroup, StatusBadge, Text } from "../../../components/ui";
import { createMoneyFormatters, useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { joinDetails } from "../../documents/documentDisplay";
import { RatingLabel } from "../../marketplace/components/Stars";
import type { RequestDetail } from "../queries";
import { compareQuotations, hasOneCurrency, type ComparedQuotation } from "../quotationComparison";
import { formatLeadTime, getComparisonBadges } from "../sourcingDisplay";
import { useLocale } from "../../../i18n/language";

// Two columns fit a phone; a third shows in part, and the table scrolls.
const COLUMN_WIDTH = 132;

/** One column for each quotation. Every amount includes tax, since suppliers may price either way. */
export function ComparisonTable({ request }: { request: RequestDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locale = useLocale();
  const { formatDay, formatNumber } = useFormatters();
  const quotations = compareQuotations(request);
  const formatMoney = (amount: string, { currency }: ComparedQuotation): string =>
    createMoneyFormatters(locale, currency).formatMoney(amount);

  function renderRow(
    key: string,
    label: string | null,
    renderCell: (quotation: ComparedQuotation) => ReactNode
  ): ReactElement {
    return (
      <Column key={key} gap="xs" style={styles.row}>
        {label && (
          <Text variant="secondary" style={styles.label}>
            {label}
          </Text>
        )}
        <Row gap="md" align="flex-start">
          {quotations.map(quotation => (
            <Column key={quotation.id} gap="xs" style={styles.cell}>
              {renderCell(quotation)}
            </Column>
          ))}
        </Row>
      </Column>
    );
  }

  function renderLineTotal(quotation: ComparedQuotation, lineNumber: number): ReactElement {
    const findTotal = ({ lines }: ComparedQuotation): string | undefined =>
      lines.find(line => line.lineNumber === lineNumber)?.total;
    const total = findTotal(quotation);
    if (!total) return <Text color="textSecondary">{t("sourcing.compare.notOffered")}</Text>;
    const totals = quotations.flatMap(other => findTotal(other) ?? []);
    const isLowest =
      hasOneCurrency(quotations) &&
      totals.length > 1 &&
      totals.every(other => new Big(total).lte(other));
    const amount = formatMoney(total, quotation);
    return (
      <Text
        variant={isLowest ? "rowTitle" : undefined}
        tone={isLowest ? "green" : undefined}
        aria-label={`${quotation.seller.name}, ${amount}`}
      >
        {amount}
      </Text>
    );
  }

  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <Column style={styles.table}>
        <RowGroup>
          {renderRow("seller", null, ({ seller }) => (
            <>
              <Avatar name={seller.name} url={seller.logoUrl} size={44} />
              <Text variant="rowTitle">{seller.name}</Text>
              <RatingLabel rating={seller.rating} />
            </>
          ))}
          {renderRow("total", t("documents.total"), quotation => (
            <>
              <Text variant="screenTitle">{formatMoney(quotation.total, quotation)}</Text>
              <Column gap="xs" align="flex-start">
                {getComparisonBadges(quotation).map(badge => (
                  <StatusBadge key={badge.label} {...badge} />
                ))}
              </Column>
            </>
          ))}
          {request.lines.map(({ lineNumber, description, qty, unit }) =>
            renderRow(
              `line${lineNumber}`,
              joinDetails([
                description,
                t(`products.quantities.${unit}`, { quantity: formatNumber(qty) })
              ]),
              quotation => renderLineTotal(quotation, lineNumber)
            )
          )}
          {renderRow("leadTime", t("sourcing.quotation.leadTime"), ({ leadDayCount }) => (
            <Text>{formatLeadTime(leadDayCount)}</Text>
          ))}
          {renderRow("validUntil", t("sourcing.quotation.validUntil"), ({ validUntil }) => (
            <Text>{formatDay(validUntil)}</Text>
          ))}
          {renderRow("action", null, ({ seller, status, isCheapest }) => {
            const canAccept = request.canManage && status === "sent";
            const action = canAccept ? "choose" : "view";
            return (
              <Button
                label={t(`sourcing.compare.${action}`)}
                accessibilityLabel={t(`sourcing.compare.${action}Named`, { name: seller.name })}
                variant={isCheapest ? "primary" : "tonal"}
                onPress={() =>
                  navigation.navigate(canAccept ? "AcceptQuotation" : "SourcingQuotation", {
                    requestId: request.id,
                    sellerId: seller.id
                  })
                }
              />
            );
          })}
        </RowGroup>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { maxWidth: 2 * COLUMN_WIDTH },
  cell: { width: COLUMN_WIDTH, flexGrow: 1 }
});
