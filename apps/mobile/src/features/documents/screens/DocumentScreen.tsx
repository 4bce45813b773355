import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Button,
  IconButton,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { DocumentTradeSection } from "../../orders/components/DocumentTradeSection";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { ContactLinkCard } from "../components/ContactLinkCard";
import { CostChangesSection } from "../components/CostChangesSection";
import {
  ChainSection,
  DetailsSection,
  HistorySection,
  ItemsSection
} from "../components/DocumentSections";
import { DocumentSending } from "../components/DocumentSending";
import { DocumentSummaryCard } from "../components/DocumentSummaryCard";
import { PurchaseSections } from "../components/PurchaseSections";
import { RecurrenceSheet } from "../components/RecurrenceSheet";
import { getDocumentTitle, joinDetails } from "../documentDisplay";
import { useDocumentQuery, type DocumentDetail } from "../queries";
import { useDocumentSteps } from "../useDocumentSteps";

function DocumentView({
  document,
  onRefresh
}: {
  document: DocumentDetail;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"menu" | "recurrence" | null>(null);
  const { steps, menuActions, isPending } = useDocumentSteps(document, () =>
    setOpenSheet("recurrence")
  );
  const [primaryStep, secondaryStep, ...otherSteps] = steps;
  const title = getDocumentTitle(document);
  return (
    <Screen
      title={title}
      subtitle={joinDetails([
        document.number && t(`documents.kinds.${document.kind}.name`),
        document.isOpeningBalance && t("documents.opening.label")
      ])}
      isGrouped
      actions={
        menuActions.length > 0 && (
          <IconButton
            icon="dots-vertical"
            label={t("documents.moreActions")}
            onPress={() => setOpenSheet("menu")}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <DocumentSummaryCard document={document} />
        <CostChangesSection document={document} />
        <DocumentTradeSection document={document} />
        <DocumentSending document={document} />
        <ContactLinkCard record={document} />
        <ItemsSection document={document} />
        {document.side === "purchases" && <PurchaseSections document={document} />}
        <HistorySection document={document} />
        <ChainSection document={document} />
        <DetailsSection document={document} />
      </ScrollContent>
      {primaryStep && (
        <ScreenFooter>
          <Row gap="sm">
            {secondaryStep && (
              <Button
                label={secondaryStep.label}
                variant="tonal"
                isDisabled={isPending}
                requiresConnection
                onPress={secondaryStep.onPress}
              />
            )}
            <Button
              label={primaryStep.label}
              isFlexible
              isLoading={isPending}
              requiresConnection
              onPress={primaryStep.onPress}
            />
          </Row>
        </ScreenFooter>
      )}
      {openSheet === "menu" && (
        <ActionSheet
          title={title}
          actions={[...otherSteps, ...menuActions].map(action => ({
            ...action,
            requiresConnection: true
          }))}
          onClose={() => setOpenSheet(sheet => (sheet === "menu" ? null : sheet))}
        />
      )}
      {openSheet === "recurrence" && (
        <RecurrenceSheet invoice={document} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

export function DocumentScreen({ route }: ScreenProps<"Document">): ReactElement {
  const { t } = useTranslation();
  const { side, documentId } = route.params;
  const query = useDocumentQuery(side, documentId);
  return (
    <QueryScreen title={t(`documents.${side}.title`)} query={query}>
      {document => <DocumentView document={document} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
