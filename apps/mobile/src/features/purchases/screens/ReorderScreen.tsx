import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ProposalCard } from "../components/ProposalCard";
import { useReorderProposalsQuery } from "../queries";

export function ReorderScreen({ navigation }: ScreenProps<"Reorder">): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const query = useReorderProposalsQuery();
  return (
    <Screen title={t("purchases.reorder.title")} subtitle={location.name} isGrouped>
      <QueryContent query={query}>
        {({ proposals, hasMore }) =>
          proposals.length === 0 ? (
            <EmptyState
              icon="package-variant-closed-check"
              title={t("purchases.reorder.emptyTitle")}
              message={t("purchases.reorder.emptyMessage")}
              action={{
                label: t("documents.kinds.purchaseOrder.new"),
                requiresConnection: true,
                onPress: () =>
                  navigation.navigate("NewDocument", { side: "purchases", kind: "purchaseOrder" })
              }}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <Text color="textSecondary">{t("purchases.reorder.intro")}</Text>
              {proposals.map(proposal => (
                // A card holds its draft's id, so other products need another card.
                <ProposalCard
                  key={proposal.lines.map(line => line.productId).join()}
                  proposal={proposal}
                />
              ))}
              {hasMore && (
                <Banner
                  tone="blue"
                  icon="information-outline"
                  message={t("purchases.reorder.hasMore")}
                />
              )}
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
