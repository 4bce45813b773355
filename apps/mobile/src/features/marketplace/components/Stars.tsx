import { MAX_RATING_STARS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { Schemas } from "../../../services/api/types";

export const STAR_COUNTS = Array.from({ length: MAX_RATING_STARS }, (_, index) => index + 1);

export function Stars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("marketplace.ratings.stars", { count })}>
      {STAR_COUNTS.map(star => (
        <Icon key={star} name={star <= count ? "star" : "star-outline"} size={16} tone="amber" />
      ))}
    </Row>
  );
}

/** Renders nothing before the first rating. */
export function RatingLabel({ rating }: { rating: Schemas["RatingSummary"] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (rating.average === null) return null;
  const average = formatNumber(rating.average);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t("marketplace.ratings.summary", { average, count: rating.count })}
    >
      <Icon name="star" size={16} tone="amber" />
      <Text variant="label" color="textPrimary">
        {average}
      </Text>
      <Text variant="secondary">({formatNumber(rating.count)})</Text>
    </Row>
  );
}
