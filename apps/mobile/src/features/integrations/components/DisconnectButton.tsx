import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useConfirmedAction } from "../../settings/useConfirmedAction";

interface DisconnectButtonProps {
  name: string;
  consequence: string;
  onDisconnect(): Promise<unknown>;
}

export function DisconnectButton({
  name,
  consequence,
  onDisconnect
}: DisconnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const label = t("integrations.disconnect");
  return (
    <Button
      label={label}
      variant="danger"
      requiresConnection
      onPress={() =>
        runConfirmedAction({
          title: t("integrations.disconnectTitle", { name }),
          message: consequence,
          confirmLabel: label,
          run: onDisconnect
        })
      }
    />
  );
}
