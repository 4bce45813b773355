import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, StatusBadge } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import type { AgreementSummary } from "../queries";

const STATUS_TONES = {
  cancelled: "red",
  signed: "green",
  awaitingRecipient: "blue",
  awaitingBusiness: "amber",
  unsigned: "blue"
} as const;

function getStatus({
  isCancelled,
  signatures: [firstSignature, secondSignature]
}: AgreementSummary): keyof typeof STATUS_TONES {
  if (isCancelled) return "cancelled";
  if (secondSignature) return "signed";
  if (!firstSignature) return "unsigned";
  return firstSignature.side === "business" ? "awaitingRecipient" : "awaitingBusiness";
}

export function AgreementBadge({ agreement }: { agreement: AgreementSummary }): ReactElement {
  const { t } = useTranslation();
  const status = getStatus(agreement);
  return <StatusBadge label={t(`agreements.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function AgreementRow({ agreement }: { agreement: AgreementSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDate } = useWorkspace();
  return (
    <ListRow
      title={agreement.title}
      subtitle={`${agreement.recipientName} · ${formatDate(agreement.createdAt)}`}
      leading={<IconTile icon="file-sign" tone="blue" />}
      trailing={<AgreementBadge agreement={agreement} />}
      onPress={() => navigation.navigate("Agreement", { agreementId: agreement.id })}
    />
  );
}
