import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row, StatusBadge, Text, Touchable } from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { size, spacing } from "../../../styles/theme";
import { useMembershipsQuery } from "../../business/queries";
import type { Message } from "../../chat/types";
import { useIsOptedOut, useSetOptedOut } from "../recipientQueries";
import { OfferedListing } from "./OfferedListing";

function OptOutButton({ businessId }: { businessId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOptedOut = useIsOptedOut(businessId);
  const { mutate, isPending } = useSetOptedOut(businessId);
  return (
    <Touchable
      disabled={!isOnline || isPending}
      style={styles.button}
      onPress={() => mutate(!isOptedOut)}
    >
      <Text variant="label" color="primary">
        {t(isOptedOut ? "campaigns.offers.resume" : "campaigns.offers.stop")}
      </Text>
    </Touchable>
  );
}

/** Stands above the text of a campaign's message. */
export function CampaignMessageCard({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { data: memberships } = useMembershipsQuery();
  const isSender = memberships?.some(member => member.business.id === message.partyId);
  const listingId = message.card?.parameters.listingId;
  return (
    <Column gap="sm" style={styles.card}>
      <Row justify="space-between" gap="sm">
        <StatusBadge label={t("campaigns.offers.label")} tone="violet" icon="bullhorn-outline" />
        {!isSender && <OptOutButton businessId={message.partyId} />}
      </Row>
      {listingId ? <OfferedListing listingId={listingId} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  button: { minHeight: size.touchTarget, marginVertical: -spacing.sm, justifyContent: "center" }
});
