import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  IconButton,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  Text,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { DocumentFileRow } from "../../media/components/DocumentFileRow";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { AgreementBadge } from "../components/AgreementRow";
import { useAgreement, useAgreementAction, useSignAgreement, type Agreement } from "../queries";

function SignatureRow({
  agreement,
  side
}: {
  agreement: Agreement;
  side: "business" | "recipient";
}): ReactElement {
  const { t } = useTranslation();
  const { business, formatDateTime } = useWorkspace();
  const signature = agreement.signatures.find(signature => signature.side === side);
  const unsignedText =
    side === "business"
      ? t("agreements.notSigned")
      : t("agreements.waitingFor", { email: agreement.recipientEmail });
  return (
    <SettingsRow
      icon={signature ? "check" : "clock-outline"}
      tone={signature ? "green" : "amber"}
      title={side === "business" ? business.name : agreement.recipientName}
      subtitle={
        signature
          ? t("agreements.signedBy", {
              name: signature.signerName,
              email: signature.signerEmail,
              time: formatDateTime(signature.signedAt)
            })
          : unsignedText
      }
    />
  );
}

function AgreementDetail({
  agreement,
  onRefresh
}: {
  agreement: Agreement;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business } = useWorkspace();
  const { showToast, showErrorToast } = useFeedback();
  const runConfirmedAction = useConfirmedAction();
  const { id: agreementId, title, fileHash, signatures, isCancelled } = agreement;
  const signAgreement = useSignAgreement(agreementId);
  const action = useAgreementAction(agreementId);
  const signing = {
    title: t("agreements.signTitle", { title }),
    message: t("agreements.signMessage", { name: business.name }),
    confirmLabel: t("agreements.sign"),
    isDestructive: false,
    run: () => signAgreement.mutateAsync({ fileHash })
  };
  const withdrawal = {
    title: t("agreements.withdrawTitle", { title }),
    message: t("agreements.withdrawMessage"),
    confirmLabel: t("agreements.withdraw"),
    run: () => action.mutateAsync("cancel")
  };

  return (
    <Screen
      title={t("agreements.agreement")}
      isGrouped
      actions={
        !isCancelled &&
        signatures.length === 0 && (
          <IconButton
            icon="pencil-outline"
            label={t("agreements.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditAgreement", { agreementId })}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        {agreement.mailStatus === "failed" && <Banner message={t("agreements.mailFailed")} />}
        <Card>
          <SplitRow trailing={<AgreementBadge agreement={agreement} />}>
            <Text variant="screenTitle" role="heading">
              {title}
            </Text>
            {agreement.projectName && <Text variant="secondary">{agreement.projectName}</Text>}
          </SplitRow>
          {agreement.message ? <Text color="textSecondary">{agreement.message}</Text> : null}
          <DocumentFileRow media={agreement.file} />
        </Card>
        <Section title={t("agreements.signatures")}>
          <RowGroup>
            <SignatureRow agreement={agreement} side="business" />
            <SignatureRow agreement={agreement} side="recipient" />
          </RowGroup>
        </Section>
        <Section title={t("agreements.fingerprint")}>
          <Card>
            <Text variant="secondary" color="textPrimary" selectable>
              {fileHash.replace(/(.{16})(?=.)/g, "$1 ")}
            </Text>
            <Text variant="secondary">
              {t(signatures.length > 0 ? "agreements.fileLocked" : "agreements.fileNotLocked")}
            </Text>
          </Card>
        </Section>
        {!isCancelled && (
          <Button
            label={t("agreements.resend")}
            variant="tonal"
            requiresConnection
            onPress={() =>
              action.mutate("resend", {
                onSuccess: () =>
                  showToast(t("agreements.resent", { email: agreement.recipientEmail })),
                onError: showErrorToast
              })
            }
          />
        )}
        {!isCancelled && signatures.length < 2 && (
          <Button
            label={t("agreements.withdraw")}
            variant="danger"
            requiresConnection
            onPress={() => runConfirmedAction(withdrawal)}
          />
        )}
      </ScrollContent>
      {!isCancelled && !signatures.some(signature => signature.side === "business") && (
        <ScreenFooter>
          <Button
            label={t("agreements.markSigned")}
            requiresConnection
            onPress={() => runConfirmedAction(signing)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function AgreementScreen({ route }: ScreenProps<"Agreement">): ReactElement {
  const { t } = useTranslation();
  const query = useAgreement(route.params.agreementId);
  return (
    <QueryScreen title={t("agreements.agreement")} query={query}>
      {agreement => <AgreementDetail agreement={agreement} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
