import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import type { Person } from "../queries";
import { useConnectionActions } from "../useConnectionActions";
import { PersonRow, RowButton } from "./PersonRow";

/** A person with the next step of connecting. Key it by the person's id. */
export function ConnectionRow({
  person,
  subtitle = person.headline
}: {
  person: Person;
  subtitle?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { name } = person;
  const actions = useConnectionActions(person);
  const actionByStatus = {
    none: (
      <RowButton
        label={t("social.connect")}
        accessibilityLabel={t("social.connectWith", { name })}
        variant="tonal"
        isDisabled={actions.isPending}
        onPress={actions.sendRequest}
      />
    ),
    sent: (
      <RowButton
        label={t("social.pending")}
        accessibilityLabel={t("social.withdrawRequestTo", { name })}
        variant="plain"
        isDisabled={actions.isPending}
        onPress={actions.endConnection}
      />
    ),
    received: (
      <>
        <IconButton
          icon="close"
          label={t("social.declineRequestOf", { name })}
          requiresConnection
          onPress={actions.declineRequest}
        />
        <RowButton
          label={t("social.accept")}
          accessibilityLabel={t("social.acceptRequestOf", { name })}
          isDisabled={actions.isPending}
          onPress={actions.acceptRequest}
        />
      </>
    ),
    connected: null,
    self: null
  };
  return (
    <PersonRow
      person={person}
      subtitle={subtitle}
      action={actionByStatus[person.connectionStatus]}
    />
  );
}
