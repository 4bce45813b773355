import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { AgreementForm } from "../components/AgreementForm";

export function NewAgreementScreen({
  navigation,
  route
}: ScreenProps<"NewAgreement">): ReactElement {
  const { t } = useTranslation();
  const agreementId = useGeneratedId();
  return (
    <AgreementForm
      title={t("agreements.add")}
      submitLabel={t("agreements.send")}
      agreement={{
        id: agreementId,
        title: "",
        message: "",
        mediaId: "",
        recipientName: "",
        recipientEmail: "",
        projectId: route.params?.projectId ?? null
      }}
      onSaved={() => navigation.replace("Agreement", { agreementId })}
    />
  );
}
