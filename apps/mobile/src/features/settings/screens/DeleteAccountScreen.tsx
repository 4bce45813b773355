import { ACCOUNT_DELETION_CONFIRMATION, ACCOUNT_PURGE_DELAY_DAYS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useSelectWorkspace } from "../../business/workspace";
import { useQueuedSales } from "../../pos/saleQueue";
import { ConsequenceList } from "../components/ConsequenceList";
import { DataDownloadRow } from "../components/DataDownloadRow";
import { SettingsRow } from "../components/SettingsRow";
import { TypedConfirmation } from "../components/TypedConfirmation";
import { useRequestDeletion, useSoleOwnedBusinessesQuery, type OwnedBusiness } from "../queries";

function OwnershipSteps({ businesses }: { businesses: OwnedBusiness[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const selectWorkspace = useSelectWorkspace();

  function openBusinessScreen(
    businessId: string,
    route: "TransferOwnership" | "CloseBusiness"
  ): void {
    selectWorkspace({ businessId });
    navigation.navigate(route);
  }

  return (
    <ScrollContent>
      <Banner
        tone="amber"
        icon="crown-outline"
        message={t("settings.deletion.soleOwner", { count: businesses.length })}
      />
      {businesses.map(({ id, name }) => (
        <Section key={id} title={name}>
          <RowGroup>
            <SettingsRow
              icon="account-switch-outline"
              tone="blue"
              title={t("team.transfer.title")}
              subtitle={t("settings.deletion.transferSummary")}
              onPress={() => openBusinessScreen(id, "TransferOwnership")}
            />
            <SettingsRow
              icon="store-off-outline"
              tone="red"
              title={t("business.close.title")}
              subtitle={t("settings.deletion.closeSummary")}
              onPress={() => openBusinessScreen(id, "CloseBusiness")}
            />
          </RowGroup>
        </Section>
      ))}
    </ScrollContent>
  );
}

function DeletionForm(): ReactElement {
  const { t } = useTranslation();
  const requestDeletion = useRequestDeletion();
  const unsyncedCount = useQueuedSales().length;
  return (
    <TypedConfirmation
      expectedText={ACCOUNT_DELETION_CONFIRMATION}
      confirmLabel={t("settings.deletion.confirm")}
      onConfirm={() => requestDeletion.mutateAsync()}
    >
      {unsyncedCount > 0 && (
        <Banner
          tone="amber"
          message={t("settings.deletion.unsyncedSales", { count: unsyncedCount })}
        />
      )}
      <ConsequenceList
        items={[
          { icon: "logout", text: t("settings.deletion.signsOut") },
          {
            icon: "calendar-clock-outline",
            text: t("settings.deletion.erases", { days: ACCOUNT_PURGE_DELAY_DAYS })
          },
          { icon: "receipt-text-outline", text: t("settings.deletion.retains") }
        ]}
      />
      <RowGroup>
        <DataDownloadRow />
      </RowGroup>
    </TypedConfirmation>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.deletion.title")} isGrouped>
      <QueryContent query={useSoleOwnedBusinessesQuery()}>
        {businesses =>
          businesses.length > 0 ? <OwnershipSteps businesses={businesses} /> : <DeletionForm />
        }
      </QueryContent>
    </Screen>
  );
}
