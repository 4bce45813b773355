import { activationInputSchema, PLAN_LIMITS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import {
  Card,
  Column,
  Divider,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  Section,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { Schemas } from "../../../services/api/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { describeUpgradeSteps } from "../components/PlanGate";
import { useActivateProPlan, usePlanStatusQuery } from "../settingsQueries";

interface PlanProps {
  status: Schemas["PlanStatus"];
}

function PlanCard({ status: { plan, usage } }: PlanProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="star-four-points-outline" tone="violet" size={52} />
        <Column isFlexible>
          <Text variant="secondary">{t("business.plan.current")}</Text>
          <Text variant="tabTitle">{t(`business.plan.names.${plan}`)}</Text>
        </Column>
      </Row>
      <Divider />
      {(["locations", "members"] as const).map(resource => (
        <ValueRow
          key={resource}
          label={t(`business.plan.resources.${resource}`)}
          value={t("business.plan.usage", {
            used: usage[resource],
            limit: PLAN_LIMITS[plan][resource]
          })}
        />
      ))}
    </Card>
  );
}

function UpgradeForm({ status }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const activateProPlan = useActivateProPlan();
  const form = useSchemaForm(activationInputSchema, { code: "" });

  async function redeemCode(values: { code: string }): Promise<void> {
    await activateProPlan.mutateAsync(values);
    showToast(t("business.plan.activated"));
    goBack();
  }

  return (
    <FormScreen
      title={t("business.plan.title")}
      form={form}
      submitLabel={t("business.plan.activate")}
      onSubmit={redeemCode}
    >
      <PlanCard status={status} />
      <Section title={t("business.plan.upgradeTitle")}>
        <Card>
          <Text
            selectable
          >{`${t("business.plan.proBenefits", { ...PLAN_LIMITS.pro })} ${describeUpgradeSteps(status.upgradeContact, true)}`}</Text>
          <FormTextField
            control={form.control}
            name="code"
            label={t("business.plan.code")}
            placeholder="XXXX-XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("business.plan.title");
  const query = usePlanStatusQuery();
  return (
    <QueryScreen title={title} query={query}>
      {status =>
        status.plan === "free" ? (
          <UpgradeForm status={status} />
        ) : (
          <Screen title={title} isGrouped>
            <ScrollContent onRefresh={query.refetch}>
              <PlanCard status={status} />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
