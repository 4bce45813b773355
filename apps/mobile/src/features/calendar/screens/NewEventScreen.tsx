import { workDateSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useToday } from "../../business/useToday";
import { EventForm } from "../components/EventForm";

export function NewEventScreen({ route }: ScreenProps<"NewEvent">): ReactElement {
  const { t } = useTranslation();
  const date = workDateSchema.catch(useToday()).parse(route.params?.date);
  return (
    <EventForm
      title={t("calendar.add")}
      event={{
        id: useGeneratedId(),
        organizerMembershipId: useWorkspace().member.membershipId,
        title: "",
        venue: "",
        notes: "",
        isAllDay: false,
        startDate: date,
        startTime: "09:00",
        endDate: date,
        endTime: "10:00",
        repeat: "never",
        repeatUntil: null,
        reminderMinutes: 30,
        attendeeMembershipIds: []
      }}
    />
  );
}
