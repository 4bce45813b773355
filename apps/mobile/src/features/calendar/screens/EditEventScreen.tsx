import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { EventForm } from "../components/EventForm";
import { useEvent } from "../queries";

export function EditEventScreen({ route }: ScreenProps<"EditEvent">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("calendar.edit")} query={useEvent(route.params.eventId)}>
      {event => (
        <EventForm
          title={t(event.repeat === "never" ? "calendar.edit" : "calendar.editSeries")}
          event={event}
        />
      )}
    </QueryScreen>
  );
}
