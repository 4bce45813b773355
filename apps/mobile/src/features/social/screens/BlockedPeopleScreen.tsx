import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { PersonRow, RowButton } from "../components/PersonRow";
import { useBlockedPeopleQuery, useUnblockUser, type UserSummary } from "../queries";

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const unblockUser = useUnblockUser();

  function confirmUnblock({ id, name }: UserSummary): Promise<void> {
    return runConfirmed({
      title: t("social.block.unblockTitle", { name }),
      message: t("social.block.unblockMessage"),
      confirmLabel: t("social.block.unblock"),
      isDestructive: false,
      run: () => unblockUser.mutateAsync(id)
    });
  }

  return (
    <Screen title={t("social.block.listTitle")}>
      <PagedList
        query={useBlockedPeopleQuery()}
        renderItem={person => (
          <PersonRow
            person={person}
            onPress={undefined}
            action={
              <RowButton
                label={t("social.block.unblock")}
                accessibilityLabel={t("social.block.unblockNamed", { name: person.name })}
                variant="tonal"
                onPress={() => confirmUnblock(person)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t("social.block.emptyTitle")}
            message={t("social.block.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
