import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  QueryContent,
  RowGroup,
  RowGroupSkeleton,
  Section,
  Text
} from "../../../components/ui";
import { useTimelineQuery } from "../queries";
import { TimelineRow } from "./TimelineRow";

/** A contact's history, or with `leadId` one lead's. */
export function TimelineSection({
  contactId,
  leadId
}: {
  contactId: string;
  leadId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useTimelineQuery(contactId, leadId);
  return (
    <Section title={t("crm.timeline.title")}>
      <QueryContent query={query} skeleton={<RowGroupSkeleton />}>
        {entries =>
          entries.length === 0 ? (
            <Card>
              <Text color="textSecondary" align="center">
                {t(leadId ? "crm.timeline.emptyLead" : "crm.timeline.empty")}
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {entries.map(entry => (
                <TimelineRow key={entry.id} entry={entry} isInLead={leadId !== undefined} />
              ))}
              {query.hasNextPage && (
                <Button
                  label={t("crm.timeline.showEarlier")}
                  variant="plain"
                  isLoading={query.isFetchingNextPage}
                  requiresConnection
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}
