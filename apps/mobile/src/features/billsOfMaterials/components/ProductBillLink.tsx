import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { BILL_ICON_STYLE, useBillWording } from "../billDisplay";

/** Leads from a product to its bill of materials. */
export function ProductBillLink({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      <SettingsRow
        {...BILL_ICON_STYLE}
        title={t(`${useBillWording()}.title`)}
        subtitle={t("billsOfMaterials.productLinkHint")}
        onPress={() => navigation.navigate("BillOfMaterials", { productId })}
      />
    </RowGroup>
  );
}
