import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  IconTile,
  Section,
  Text,
  Touchable,
  useIsLargeText
} from "../../../components/ui";
import { size, spacing } from "../../../styles/theme";
import { useAttendanceRegistersTodayFigures } from "../../attendanceRegisters/workspaceEntries";
import { useBillsOfMaterialsTodayFigures } from "../../billsOfMaterials/workspaceEntries";
import { useBookingsTodayFigures } from "../../bookings/workspaceEntries";
import { useDeliveryRunsTodayFigures } from "../../deliveryRuns/workspaceEntries";
import { useRetailTodayFigures } from "../../inventory/useRetailTodayFigures";
import { useOpenOrdersTodayFigures } from "../../openOrders/workspaceEntries";
import { useProgressBillingTodayFigures } from "../../progressBilling/workspaceEntries";

const MAX_HALF_WIDTH_VALUE_LENGTH = 9;

export function TodayCard(): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const figures = [
    ...useRetailTodayFigures(),
    ...useOpenOrdersTodayFigures(),
    ...useBookingsTodayFigures(),
    ...useAttendanceRegistersTodayFigures(),
    ...useBillsOfMaterialsTodayFigures(),
    ...useDeliveryRunsTodayFigures(),
    ...useProgressBillingTodayFigures()
  ];
  if (figures.length === 0) return null;
  return (
    <Section title={t("workspace.today")}>
      <Card style={styles.grid}>
        {figures.map(({ label, value, icon, tone, onPress }) => (
          <Touchable
            key={label}
            accessibilityLabel={`${label}: ${value}`}
            onPress={onPress}
            style={[
              styles.figure,
              (isLargeText || value.length > MAX_HALF_WIDTH_VALUE_LENGTH) && styles.wideFigure
            ]}
          >
            <IconTile icon={icon} tone={tone} />
            <Column style={styles.text}>
              <Text variant="screenTitle">{value}</Text>
              <Text variant="secondary">{label}</Text>
            </Column>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.lg },
  figure: {
    flexGrow: 1,
    flexBasis: "46%",
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm
  },
  wideFigure: { flexBasis: "100%" },
  text: { flex: 1 }
});
