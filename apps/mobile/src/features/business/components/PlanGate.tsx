import { PLAN_LIMITS, type PlanLimits } from "@tradehall/shared";
import i18next from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { usePlanStatusQuery } from "../settingsQueries";
import { useWorkspace } from "../workspace";

export function describeUpgradeSteps(contact: string | null, isOwner: boolean): string {
  if (!isOwner) return i18next.t("business.plan.askOwner");
  return contact
    ? i18next.t("business.plan.askContact", { contact })
    : i18next.t("business.plan.askOperator");
}

interface PlanGateProps {
  title: string;
  resource: keyof PlanLimits;
  children: ReactNode;
}

/** Shows the upgrade prompt in place of a screen that would exceed the free plan. */
export function PlanGate({ title, resource, children }: PlanGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useWorkspace().hasPermission("business.own");
  const limit = PLAN_LIMITS.free[resource];
  return (
    <QueryScreen title={title} query={usePlanStatusQuery()}>
      {({ plan, usage, upgradeContact }) =>
        plan === "free" && usage[resource] >= limit ? (
          <Screen title={title}>
            <EmptyState
              icon="star-four-points-outline"
              tone="violet"
              title={t("business.plan.upgradeTitle")}
              message={`${t(`business.plan.limitReached.${resource}`, { limit })} ${describeUpgradeSteps(upgradeContact, isOwner)}`}
              action={
                isOwner && {
                  label: t("business.plan.enterCode"),
                  onPress: () => navigation.navigate("Plan")
                }
              }
            />
          </Screen>
        ) : (
          children
        )
      }
    </QueryScreen>
  );
}
