import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { LessonRegister } from "../components/LessonRegister";
import { VisitDetails } from "../components/VisitDetails";
import { useSessionTerms } from "../sessionDisplay";
import { useSessionQuery } from "../sessionQueries";

export function SessionScreen({ route }: ScreenProps<"Session">): ReactElement {
  const title = useTranslation().t(`attendanceRegisters.terms.${useSessionTerms()}.schedule`);
  return (
    <QueryScreen title={title} query={useSessionQuery(route.params.sessionId)}>
      {session =>
        session.kind === "lesson" ? (
          <LessonRegister key={session.id} session={session} />
        ) : (
          <VisitDetails key={session.id} session={session} />
        )
      }
    </QueryScreen>
  );
}
