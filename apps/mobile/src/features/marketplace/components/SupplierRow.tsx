import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { Supplier } from "../queries";
import { RatingLabel } from "./Stars";

export function SupplierRow({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, name, industry, logoUrl, rating } = supplier;
  return (
    <ListRow
      title={name}
      subtitle={t(`business.industries.${industry}`)}
      leading={<Avatar name={name} url={logoUrl} size={50} />}
      trailing={rating.count > 0 ? <RatingLabel rating={rating} /> : undefined}
      onPress={() => navigation.push("BusinessProfile", { businessId: id })}
    />
  );
}
