import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, Row, Screen, ScrollContent, StatusBadge } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { MessageButton } from "../../social/components/MessageButton";
import { IdentityCard } from "../../team/components/IdentityCard";
import { Qualifications } from "../components/Qualifications";
import { useCandidateQuery } from "../recruitmentQueries";

export function CandidateScreen({ route }: ScreenProps<"Candidate">): ReactElement {
  const { t } = useTranslation();
  const query = useCandidateQuery(route.params.userId);
  return (
    <Screen title={t("jobs.candidates.detailTitle")} isGrouped>
      <QueryContent query={query}>
        {candidate => (
          <ScrollContent onRefresh={query.refetch}>
            <IdentityCard {...candidate}>
              <Row>
                <StatusBadge label={t("jobs.profile.openToWork")} tone="green" icon="check" />
              </Row>
              <Row>
                <MessageButton target={{ userId: candidate.id }} isPrimary />
              </Row>
            </IdentityCard>
            <Qualifications profile={candidate} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
