import type { ReportKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Row, RowGroup, Text } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import type { ReportSection } from "../queries";
import { FigureAmounts, FigureRow } from "./FigureRow";

const QUANTITY_KINDS: Partial<Record<ReportKind, "bought" | "inStock">> = {
  purchases: "bought",
  inventory: "inStock"
};

export function SectionCard({
  kind,
  section
}: {
  kind: ReportKind;
  section: ReportSection;
}): ReactElement {
  const { t } = useTranslation();
  if (section.rows.length === 0)
    return (
      <Card>
        <Text color="textSecondary">
          {t(section.key === "lowStock" ? "reports.noLowStock" : "reports.emptySection")}
        </Text>
      </Card>
    );
  return (
    <RowGroup>
      {section.rows.map((row, index) => (
        <FigureRow key={index} row={row} quantityKind={QUANTITY_KINDS[kind] ?? "sold"} />
      ))}
      {section.total && (
        <Row justify="space-between" gap="md" style={styles.total}>
          <Text variant="rowTitle" color="primary">
            {t("reports.total")}
          </Text>
          <Column align="flex-end" gap="xs">
            <FigureAmounts figure={section.total} />
          </Column>
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ total: { padding: spacing.lg } });
