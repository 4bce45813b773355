import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, IconButton, Row, Text } from "../../../components/ui";
import type { RegisterProduct } from "../../pos/catalogStore";
import { ProductPicture } from "../../products/components/ProductPicture";
import { LevelLabel } from "./ProductPickerSheet";

interface ProductLineCardProps {
  /** Undefined while the catalogue loads. */
  product: RegisterProduct | undefined;
  /** Replaces the stock level. */
  subtitle?: string;
  onRemove(): void;
  children: ReactNode;
}

/** One product of a form's list, above its fields. */
export function ProductLineCard({
  product,
  subtitle,
  onRemove,
  children
}: ProductLineCardProps): ReactElement {
  const { t } = useTranslation();
  const name = product?.name ?? t("common.loading");
  return (
    <Card>
      <Row gap="md">
        <ProductPicture product={product ?? { icon: "box" }} />
        <Column isFlexible>
          <Text variant="rowTitle">{name}</Text>
          {subtitle ? (
            <Text variant="secondary">{subtitle}</Text>
          ) : (
            product && <LevelLabel product={product} />
          )}
        </Column>
        <IconButton
          icon="close"
          label={t("inventory.transfer.removeLine", { name })}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Card>
  );
}
