import type { MessageStatus } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../../components/ui";
import type { ColorRole, Tone } from "../../../styles/theme";

export type MarkStatus = MessageStatus | "failed";

// "Read" differs from "Delivered" in shape as well as in colour.
const MARKS: Record<MarkStatus, { icon: IconName; tone?: Tone }> = {
  queued: { icon: "clock-outline" },
  sent: { icon: "check" },
  delivered: { icon: "check-all" },
  read: { icon: "check-circle", tone: "blue" },
  failed: { icon: "alert-circle", tone: "red" }
};

export function StatusMark({
  status,
  color = "textSecondary"
}: {
  status: MarkStatus;
  color?: ColorRole;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = MARKS[status];
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon name={icon} tone={tone} color={color} size={15} />
    </View>
  );
}
