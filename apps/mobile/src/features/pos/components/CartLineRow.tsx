import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Row, Text, Touchable, useIsLargeText } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useRegisterStore, changeCartQuantity } from "../registerStore";
import { QuantityStepper } from "./QuantityStepper";

const MIN_SUMMARY_WIDTH = 80;

interface CartLineRowProps {
  productId: string;
  name: string;
  qty: string;
  amount: string;
  detail: string;
  isMeasured: boolean;
  onEdit(productId: string): void;
}

/** Takes only primitives and a stable callback, so that a change re-renders no other row. */
export const CartLineRow = memo(function CartLineRow({
  productId,
  name,
  qty,
  amount,
  detail,
  isMeasured,
  onEdit
}: CartLineRowProps): ReactElement {
  const { t } = useTranslation();
  const register = useRegisterStore();
  const summaryWidth = useIsLargeText() ? "100%" : MIN_SUMMARY_WIDTH;
  return (
    <Row justify="flex-end" style={styles.row}>
      <Touchable
        aria-label={t("pos.cart.editLine", { name })}
        onPress={() => onEdit(productId)}
        style={[styles.summary, { flexBasis: summaryWidth }]}
      >
        <Row gap="xs">
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </Row>
        <Text variant="secondary">{detail}</Text>
      </Touchable>
      {!isMeasured && (
        <QuantityStepper
          productName={name}
          quantity={qty}
          onStep={delta => changeCartQuantity(register, productId, delta)}
        />
      )}
      <Text variant="rowTitle" align="right" style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", columnGap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
  amount: { minWidth: 56 }
});
