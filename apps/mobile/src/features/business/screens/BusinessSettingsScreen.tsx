import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Card,
  Column,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline } from "../../../services/appRuntime";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { getRoleName } from "../roleName";
import { useLeaveBusiness } from "../settingsQueries";
import { getOpenLocations, useWorkspace } from "../workspace";

export function BusinessSettingsScreen({
  navigation
}: ScreenProps<"BusinessSettings">): ReactElement {
  const { t } = useTranslation();
  const { business, member, hasPermission } = useWorkspace();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const leaveBusiness = useLeaveBusiness();
  const isOwner = hasPermission("business.own");
  const locationNames = getOpenLocations(member)
    .map(location => location.name)
    .join(", ");

  function confirmLeaving(): Promise<void> {
    return runConfirmedAction({
      title: t("business.leave.title", { name: business.name }),
      message: t("business.leave.message"),
      confirmLabel: t("business.leave.confirm"),
      async run() {
        await leaveBusiness.mutateAsync();
        navigation.popTo("Tabs", { screen: "Workspace" });
      }
    });
  }

  return (
    <Screen title={t("business.settingsTitle")} isGrouped>
      <ScrollContent>
        <Card>
          <Row gap="lg">
            <Avatar name={business.name} url={business.logoUrl} size={64} tone="green" />
            <Column isFlexible>
              <Text variant="screenTitle">{business.name}</Text>
              <Text color="textSecondary">{`${t(`business.industries.${business.industry}`)} · ${business.currency}`}</Text>
            </Column>
          </Row>
        </Card>
        {hasPermission("business.manage") && (
          <RowGroup>
            <SettingsRow
              icon="storefront-outline"
              tone="green"
              title={t("business.details.title")}
              subtitle={t("business.details.summary")}
              onPress={() => navigation.navigate("BusinessDetails")}
            />
            <SettingsRow
              icon="map-marker-outline"
              tone="orange"
              title={t("business.locations.title")}
              subtitle={locationNames}
              onPress={() => navigation.navigate("LocationList")}
            />
            {isOwner && (
              <SettingsRow
                icon="view-grid-outline"
                tone="blue"
                title={t("business.modules.title")}
                subtitle={t("business.modules.summary")}
                onPress={() => navigation.navigate("Modules")}
              />
            )}
            {isOwner && (
              <SettingsRow
                icon="star-four-points-outline"
                tone="violet"
                title={t("business.plan.title")}
                subtitle={t(`business.plan.names.${business.plan}`)}
                onPress={() => navigation.navigate("Plan")}
              />
            )}
          </RowGroup>
        )}
        <Section title={t("business.accessSection")}>
          <RowGroup>
            <SettingsRow
              icon="badge-account-outline"
              tone="amber"
              title={getRoleName(member)}
              subtitle={member.hasAllLocations ? t("team.allLocations") : locationNames}
            />
            {isOwner && (
              <SettingsRow
                icon="account-switch-outline"
                tone="blue"
                title={t("team.transfer.title")}
                onPress={() => navigation.navigate("TransferOwnership")}
              />
            )}
            <SettingsRow
              icon="exit-to-app"
              tone="red"
              title={t("business.leave.label")}
              trailing={null}
              disabled={!isOnline || leaveBusiness.isPending}
              onPress={confirmLeaving}
            />
            {isOwner && (
              <SettingsRow
                icon="store-off-outline"
                tone="red"
                title={t("business.close.title")}
                onPress={() => navigation.navigate("CloseBusiness")}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
