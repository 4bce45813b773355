import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { AgreementForm } from "../components/AgreementForm";
import { useAgreement } from "../queries";

export function EditAgreementScreen({ route }: ScreenProps<"EditAgreement">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <QueryScreen title={t("agreements.edit")} query={useAgreement(route.params.agreementId)}>
      {agreement => (
        <AgreementForm
          title={t("agreements.edit")}
          submitLabel={t("common.save")}
          agreement={agreement}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  );
}
