import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, type IconName } from "../../../components/ui";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import type { SendingEvent } from "../queries";

const TILES = {
  email: { icon: "email-outline", tone: "blue" },
  reminder: { icon: "bell-outline", tone: "amber" },
  acceptance: { icon: "check", tone: "green" },
  queued: { icon: "email-fast-outline", tone: "blue" },
  failed: { icon: "email-alert-outline", tone: "red" }
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function SendingEventRow({ event }: { event: SendingEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const { kind, mailStatus, recipient, createdAt } = event;
  const state = mailStatus === "queued" || mailStatus === "failed" ? mailStatus : kind;
  return (
    <ListRow
      title={t(`sending.events.${state}`)}
      subtitle={joinDetails([
        recipient,
        state === "failed" ? t("sending.events.failedHint") : formatDateTime(createdAt)
      ])}
      leading={<IconTile {...TILES[state]} />}
    />
  );
}
