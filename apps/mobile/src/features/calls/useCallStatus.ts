import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { useTranslation } from "react-i18next";
import { describeError } from "../../i18n/describeError";
import { useNow } from "../../services/useNow";
import { formatDuration } from "../media/mediaFormatting";
import type { CallSession } from "./callStore";

/** Returns the line under the call's title: what is happening, or the call's duration. */
export function useCallStatus({
  phase,
  target,
  call,
  outcome,
  error,
  peersByUserId
}: CallSession): string {
  const { t } = useTranslation();
  const now = useNow(1000);
  const kind = target.isMeeting ? "meeting" : target.type;
  if (phase === "finished") return outcome ? t(`calls.outcomes.${outcome}`) : describeError(error);
  if (phase === "incoming") return t(`calls.incomingKinds.${kind}`);
  if (phase === "denied") return t(`calls.kinds.${kind}`);
  if (phase === "joining" || !call) return t("calls.connecting");
  if (call.state === "ringing") return t("calls.ringing");
  if (!call.answeredAt || call.participants.length < 2) return t("calls.waitingForOthers");
  const peerStatus = Object.values(peersByUserId)[0]?.status ?? "connecting";
  if (!call.isMeeting && peerStatus !== "connected") return t(`calls.${peerStatus}`);
  return formatDuration(Math.max(differenceInMilliseconds(now, call.answeredAt), 0));
}
