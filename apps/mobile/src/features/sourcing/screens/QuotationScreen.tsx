import { isAwaitingDecision } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, RowGroup, Screen, ScreenFooter, ScrollContent } from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { SupplierRow } from "../../marketplace/components/SupplierRow";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import {
  QuotationContent,
  QuotationLoader,
  type QuotationProps
} from "../components/QuotationContent";
import { useRequestMutation } from "../queries";

function QuotationFooter({
  request,
  quotation: { seller, status }
}: QuotationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const runConfirmed = useConfirmedAction();
  const { mutateAsync } = useRequestMutation();
  const requestId = request.id;
  const canAccept = request.canManage && status === "sent";
  const canWithdraw = !request.isBuyer && isAwaitingDecision(request.status);

  function withdrawQuotation(): void {
    void runConfirmed({
      title: t("sourcing.withdraw.title"),
      message: t("sourcing.withdraw.message", { name: request.buyerName }),
      confirmLabel: t("sourcing.withdraw.confirm"),
      async run() {
        await mutateAsync(api =>
          api.delete("/businesses/{businessId}/sourcing-requests/{requestId}/quotation", {
            path: { businessId: seller.id, requestId }
          })
        );
        goBack();
      }
    });
  }

  if (!canAccept && !canWithdraw) return null;
  return (
    <ScreenFooter>
      <Button
        label={t(canAccept ? "sourcing.accept.title" : "sourcing.withdraw.action")}
        variant={canAccept ? "primary" : "tonal"}
        requiresConnection
        onPress={
          canAccept
            ? () => navigation.replace("AcceptQuotation", { requestId, sellerId: seller.id })
            : withdrawQuotation
        }
      />
    </ScreenFooter>
  );
}

export function QuotationScreen({ route }: ScreenProps<"SourcingQuotation">): ReactElement {
  const { t } = useTranslation();
  const title = t("sourcing.quotation.title");
  return (
    <QuotationLoader title={title} {...route.params}>
      {props => (
        <Screen title={title} subtitle={props.request.title} isGrouped>
          <ScrollContent>
            <RowGroup>
              <SupplierRow supplier={props.quotation.seller} />
            </RowGroup>
            <QuotationContent {...props} />
          </ScrollContent>
          <QuotationFooter {...props} />
        </Screen>
      )}
    </QuotationLoader>
  );
}
