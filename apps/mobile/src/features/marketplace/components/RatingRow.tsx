import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Column, Gutter, Row, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { Rating } from "../queries";
import { Stars } from "./Stars";

export function RatingRow({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = rating.authorName || t("orders.formerBuyer");
  return (
    <Gutter gap="xs">
      <Row gap="md">
        <Avatar name={name} size={38} />
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary">{formatDate(rating.createdAt)}</Text>
        </Column>
        <Stars count={rating.stars} />
      </Row>
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Gutter>
  );
}
