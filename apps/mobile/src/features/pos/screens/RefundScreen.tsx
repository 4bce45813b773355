import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { RefundForm } from "../components/RefundForm";
import { useSaleQuery } from "../queries";
import { isRefundable, type Receipt } from "../receipt";
import { useOpenShift } from "../registerStore";

export function RefundScreen({ navigation, route }: ScreenProps<"Refund">): ReactElement {
  const { t } = useTranslation();
  const shift = useOpenShift();
  const goBack = useGoBack();
  const renderFrame = (content: ReactElement): ReactElement => (
    <Screen title={t("pos.refund.title")} isGrouped>
      {content}
    </Screen>
  );

  function renderContent(receipt: Receipt): ReactElement {
    if (!isRefundable(receipt)) {
      return renderFrame(
        <EmptyState
          icon="cash-refund"
          title={t("pos.refund.nothingTitle")}
          message={t("pos.refund.nothingMessage")}
          action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
        />
      );
    }
    if (shift) return <RefundForm receipt={receipt} shift={shift} />;
    return renderFrame(
      <EmptyState
        icon="cash-register"
        title={t("pos.refund.noShiftTitle")}
        message={t("pos.refund.noShiftMessage")}
        action={{ label: t("pos.shift.title"), onPress: () => navigation.navigate("Pos") }}
      />
    );
  }

  return (
    <QueryContent query={useSaleQuery(route.params.saleId)} renderFrame={renderFrame}>
      {renderContent}
    </QueryContent>
  );
}
