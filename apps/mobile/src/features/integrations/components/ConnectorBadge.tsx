import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge, Text } from "../../../components/ui";
import type { ConnectorStatus } from "../connectors";

const TONES = { connected: "green", untested: "blue", failing: "red" } as const;

export function ConnectorBadge({ status }: { status: ConnectorStatus }): ReactElement {
  const { t } = useTranslation();
  const label = t(`integrations.statuses.${status}`);
  return status === "disconnected" ? (
    <Text variant="label">{label}</Text>
  ) : (
    <StatusBadge label={label} tone={TONES[status]} />
  );
}
