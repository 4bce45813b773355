import { isOpenLeadStage } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  Divider,
  ProgressBar,
  Row,
  Section,
  Text,
  Touchable,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import type { Dashboard } from "../queries";

export function PipelineCard({
  pipeline
}: {
  pipeline: NonNullable<Dashboard["pipeline"]>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const { stages, openValue } = pipeline;
  const rows = stages.map(({ stage, count, value }) => ({
    stage,
    label: t("reports.pipeline.stage", { stage: t(`crm.stages.${stage}`), leadCount: count }),
    amount: formatMoney(value),
    fraction: Number(value) / Number(openValue) || 0
  }));
  return (
    <Section title={t("reports.pipeline.title")}>
      <Touchable onPress={() => navigation.navigate("Leads")}>
        <Card>
          <Column>
            <Text variant="secondary">{t("reports.pipeline.open")}</Text>
            <Text variant="screenTitle">{formatMoney(openValue)}</Text>
          </Column>
          {rows
            .filter(row => isOpenLeadStage(row.stage))
            .map(({ stage, label, amount, fraction }) => (
              <Column key={stage} gap="xs">
                <ValueRow label={label} value={amount} />
                <ProgressBar fraction={fraction} label={label} />
              </Column>
            ))}
          <Divider />
          <Column gap="sm">
            <Text variant="label">{t("reports.inPeriod")}</Text>
            {rows
              .filter(row => !isOpenLeadStage(row.stage))
              .map(({ stage, label, amount }) => (
                <ValueRow key={stage} label={label} value={amount} />
              ))}
          </Column>
        </Card>
      </Touchable>
    </Section>
  );
}

export function FulfilmentCard({
  fulfilment
}: {
  fulfilment: NonNullable<Dashboard["fulfilment"]>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber } = useWorkspace();
  const { averageHoursToShip: hours } = fulfilment;
  return (
    <Section title={t("reports.fulfilment.title")}>
      <Touchable onPress={() => navigation.navigate("SellerOrders")}>
        <Card>
          <Row>
            {(["placedCount", "confirmedCount", "shippedCount"] as const).map(name => (
              <Column key={name} isFlexible>
                <Text variant="secondary">{t(`reports.fulfilment.${name}`)}</Text>
                <Text variant="screenTitle">{formatNumber(fulfilment[name])}</Text>
              </Column>
            ))}
          </Row>
          <Divider />
          <Column gap="sm">
            <Text variant="label">{t("reports.inPeriod")}</Text>
            {(["deliveredCount", "cancelledCount"] as const).map(name => (
              <ValueRow
                key={name}
                label={t(`reports.fulfilment.${name}`)}
                value={formatNumber(fulfilment[name])}
              />
            ))}
            {hours !== null && (
              <ValueRow
                label={t("reports.fulfilment.timeToShip")}
                value={
                  hours === 0
                    ? t("reports.fulfilment.underAnHour")
                    : t("reports.fulfilment.hours", { count: hours })
                }
              />
            )}
          </Column>
        </Card>
      </Touchable>
    </Section>
  );
}
