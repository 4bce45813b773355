import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Row, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";

interface QuantityStepperProps {
  productName: string;
  quantity: string;
  onStep(delta: 1 | -1): void;
}

export function QuantityStepper({
  productName: name,
  quantity,
  onStep
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        tone="green"
        label={t("pos.cart.decrease", { name })}
        onPress={() => onStep(-1)}
      />
      <Text variant="rowTitle" align="center" style={styles.quantity}>
        {formatNumber(quantity)}
      </Text>
      <IconButton
        icon="plus"
        tone="green"
        label={t("pos.cart.increase", { name })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 32 } });
