import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Divider, ProgressBar, Row, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { Campaign } from "../queries";

/** Shows the progress of sending, and after it the share of recipients who opened the campaign. */
export function ResultsCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useWorkspace();
  const { sentCount, openCount, pendingCount } = campaign;
  const isSending = campaign.status === "sending";
  const [part, total] = isSending ? [sentCount, sentCount + pendingCount] : [openCount, sentCount];
  const fraction = total === 0 ? 0 : part / total;
  const label = t(isSending ? "campaigns.results.sending" : "campaigns.results.openRate");
  return (
    <Card>
      <Column gap="sm">
        <Column>
          <Text variant="secondary">{label}</Text>
          <Text variant="amount">{formatPercent(fraction.toFixed(2))}</Text>
        </Column>
        <ProgressBar fraction={fraction} label={label} />
        {isSending && (
          <Text variant="secondary">
            {t("campaigns.results.progress", {
              sent: formatNumber(part),
              total: formatNumber(total)
            })}
          </Text>
        )}
      </Column>
      <Divider />
      <Row>
        {(["sentCount", "openCount", "replyCount"] as const).map(name => {
          const [figureLabel, count] = [
            t(`campaigns.results.${name}`),
            formatNumber(campaign[name])
          ];
          return (
            <Column
              key={name}
              isFlexible
              accessible
              role="group"
              aria-label={`${figureLabel}: ${count}`}
            >
              <Text variant="secondary">{figureLabel}</Text>
              <Text variant="screenTitle">{count}</Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
