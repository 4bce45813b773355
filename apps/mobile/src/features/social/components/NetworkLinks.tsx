import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, CountBadge, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useManagedBusinesses } from "../businessQueries";
import { useNetworkSummary } from "../queries";

/** Opens the received requests while there are any. */
export function ConnectionsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summary = useNetworkSummary();
  const requestCount = summary?.receivedCount ?? 0;
  return (
    <SettingsRow
      icon="account-multiple-outline"
      tone="green"
      title={t("social.connections")}
      subtitle={summary && t("social.connectionCount", { count: summary.connectionCount })}
      trailing={
        requestCount > 0 ? (
          <CountBadge label={t("social.requestCount", { count: requestCount })} />
        ) : undefined
      }
      onPress={() =>
        navigation.navigate("Connections", { list: requestCount > 0 ? "received" : "connected" })
      }
    />
  );
}

export function NetworkLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId } = useAccount();
  const summary = useNetworkSummary();
  const businesses = useManagedBusinesses();
  return (
    <Section title={t("social.network")}>
      <RowGroup>
        <SettingsRow
          icon="card-account-details-outline"
          tone="blue"
          title={t("social.profile.view")}
          subtitle={t("social.profile.viewSummary")}
          onPress={() => navigation.navigate("PersonProfile", { userId })}
        />
        <ConnectionsLink />
        <SettingsRow
          icon="storefront-outline"
          tone="orange"
          title={t("social.business.following")}
          subtitle={summary && t("social.businessCount", { count: summary.followCount })}
          onPress={() => navigation.navigate("Following")}
        />
        {businesses.map(({ id, name, logoUrl }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t("social.business.pageSummary")}
            leading={<Avatar name={name} url={logoUrl} size={38} />}
            onPress={() => navigation.navigate("BusinessProfile", { businessId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
