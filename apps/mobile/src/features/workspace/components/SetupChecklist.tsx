import type { Permission } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, RowGroup, Section, StatusBadge, type IconName } from "../../../components/ui";
import type { PlainRouteName } from "../../../navigation/types";
import { memoizePerAccount, useAccount } from "../../../services/account";
import type { Schemas } from "../../../services/api/types";
import { createPersistedStore } from "../../../services/storedState";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useSetupProgressQuery } from "../queries";
import { useOpenRoute } from "../useOpenRoute";

interface SetupStep {
  key: keyof Schemas["SetupProgress"];
  icon: IconName;
  tone: Tone;
  route: PlainRouteName;
  permission: Permission;
}

const SETUP_STEPS: SetupStep[] = [
  {
    key: "hasDetails",
    icon: "storefront-outline",
    tone: "blue",
    route: "BusinessDetails",
    permission: "business.manage"
  },
  {
    key: "hasProducts",
    icon: "package-variant-closed",
    tone: "orange",
    route: "NewProduct",
    permission: "products.manage"
  },
  { key: "hasSales", icon: "cash-register", tone: "green", route: "Pos", permission: "pos.sell" },
  {
    key: "hasInvoices",
    icon: "file-document-outline",
    tone: "blue",
    route: "Sales",
    permission: "sales.manage"
  },
  {
    key: "hasTeammates",
    icon: "account-plus-outline",
    tone: "amber",
    route: "InviteeSearch",
    permission: "team.manage"
  }
];

const getDismissalStore = memoizePerAccount(account =>
  createPersistedStore<Record<string, boolean>>(account.storage.state, "dismissedChecklists", {})
);

export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { businessId, hasPermission } = useWorkspace();
  const dismissalStore = getDismissalStore(useAccount());
  const isDismissed = useStore(dismissalStore, dismissals => dismissals[businessId]);
  const isOffered = hasPermission("business.manage") && !isDismissed;
  const progress = useSetupProgressQuery(isOffered).data;
  if (!isOffered || !progress) return null;

  const steps = SETUP_STEPS.filter(step => hasPermission(step.permission))
    // A business with a register may never write an invoice.
    .filter(step => step.key !== "hasInvoices" || !hasPermission("pos.sell"));
  const doneCount = steps.filter(step => progress[step.key]).length;
  if (doneCount === steps.length) return null;
  return (
    <Section title={t("workspace.setup.title", { doneCount, stepCount: steps.length })}>
      <RowGroup>
        {steps.map(({ key, icon, tone, route }) => (
          <SettingsRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`workspace.setup.${key}`)}
            trailing={
              progress[key] ? (
                <StatusBadge label={t("workspace.setup.done")} icon="check" tone="green" />
              ) : undefined
            }
            onPress={progress[key] ? undefined : () => openRoute(route)}
          />
        ))}
        <Button
          label={t("workspace.setup.dismiss")}
          variant="plain"
          onPress={() => dismissalStore.setState({ [businessId]: true })}
        />
      </RowGroup>
    </Section>
  );
}
