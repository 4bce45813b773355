import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useConfirmedAction } from "../settings/useConfirmedAction";
import { useChangeConnection, type Person } from "./queries";

interface ConnectionActions {
  isPending: boolean;
  sendRequest(): void;
  acceptRequest(): void;
  declineRequest(): void;
  /** Asks, then withdraws the request or removes the connection. */
  endConnection(): void;
}

export function useConnectionActions({ id, name, connectionStatus }: Person): ConnectionActions {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const { mutateAsync, isPending } = useChangeConnection(id);
  const ending = connectionStatus === "sent" ? "withdrawal" : "removal";

  function applyChange(change: "request" | "accept" | "decline"): void {
    mutateAsync(change).then(result => {
      if (result.connectionStatus === "connected") showToast(t("social.nowConnected", { name }));
    }, showErrorToast);
  }

  return {
    isPending,
    sendRequest: () => applyChange("request"),
    acceptRequest: () => applyChange("accept"),
    declineRequest: () => applyChange("decline"),
    endConnection: () =>
      runConfirmed({
        title: t(`social.${ending}.title`, { name }),
        message: t(`social.${ending}.message`),
        confirmLabel: t(`social.${ending}.confirm`),
        run: () => mutateAsync("remove")
      })
  };
}
