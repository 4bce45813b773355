import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";

/** Leads from a product to its listing. */
export function ProductListingLink({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      <SettingsRow
        icon="tag-outline"
        tone="green"
        title={t("marketplace.own.productLink")}
        subtitle={t("marketplace.own.productLinkHint")}
        onPress={() => navigation.navigate("EditListing", { productId })}
      />
    </RowGroup>
  );
}
