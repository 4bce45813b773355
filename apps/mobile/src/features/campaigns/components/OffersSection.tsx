import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Row, Text } from "../../../components/ui";
import type { BusinessProfile } from "../../social/businessQueries";
import { useIsOptedOut, useSetOptedOut } from "../recipientQueries";

/** On the page of a business whose campaigns the user has stopped: the way back in. */
export function OffersSection({ business }: { business: BusinessProfile }): ReactElement | null {
  const { t } = useTranslation();
  const isOptedOut = useIsOptedOut(business.id);
  const { mutate, isPending } = useSetOptedOut(business.id);
  if (!isOptedOut) return null;
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text color="textSecondary">{t("campaigns.offers.stoppedNotice")}</Text>
      </Column>
      <Button
        label={t("campaigns.offers.resume")}
        variant="tonal"
        isLoading={isPending}
        requiresConnection
        onPress={() => mutate(false)}
      />
    </Row>
  );
}
