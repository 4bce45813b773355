import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { getOpenLocations, useWorkspace } from "../../business/workspace";

/** Adjust and, with a second location, Transfer. `productId` preselects the product. */
export function StockActionButtons({ productId }: { productId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { member } = useWorkspace();
  return (
    <Row gap="sm">
      <Button
        label={t("inventory.adjust.short")}
        icon="plus-minus-variant"
        variant={productId ? "primary" : "tonal"}
        isFlexible
        requiresConnection
        onPress={() => navigation.navigate("AdjustStock", { productId })}
      />
      {getOpenLocations(member).length > 1 && (
        <Button
          label={t("inventory.transfer.short")}
          icon="swap-horizontal"
          variant="tonal"
          isFlexible
          requiresConnection
          onPress={() => navigation.navigate("TransferStock", { productId })}
        />
      )}
    </Row>
  );
}
