import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Row, Text, type ButtonProps } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { CallPersonButton } from "../../calls/components/CallPersonButton";
import type { PersonProfile } from "../queries";
import { useConnectionActions } from "../useConnectionActions";
import { MessageButton } from "./MessageButton";

function ConnectionButtons({ person }: { person: PersonProfile }): ReactElement {
  const { t } = useTranslation();
  const { name, connectionStatus } = person;
  const actions = useConnectionActions(person);
  const props: Partial<ButtonProps> = { isDisabled: actions.isPending, requiresConnection: true };
  if (connectionStatus === "none")
    return (
      <Button
        {...props}
        label={t("social.connect")}
        icon="account-plus-outline"
        onPress={actions.sendRequest}
      />
    );
  if (connectionStatus === "sent")
    return (
      <Button
        {...props}
        label={t("social.pending")}
        accessibilityLabel={t("social.withdrawRequestTo", { name })}
        icon="clock-outline"
        variant="tonal"
        onPress={actions.endConnection}
      />
    );
  return (
    <Column gap="sm">
      <Text variant="label" align="center">
        {t("social.wantsToConnect", { name })}
      </Text>
      <Row gap="sm">
        <Button
          {...props}
          isFlexible
          label={t("social.decline")}
          variant="tonal"
          onPress={actions.declineRequest}
        />
        <Button {...props} isFlexible label={t("social.accept")} onPress={actions.acceptRequest} />
      </Row>
    </Column>
  );
}

export function ProfileActions({ person }: { person: PersonProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (person.connectionStatus === "self") {
    return (
      <Row gap="sm">
        <Button
          isFlexible
          label={t("profile.editTitle")}
          icon="pencil-outline"
          variant="tonal"
          onPress={() => navigation.navigate("EditProfile")}
        />
        <Button
          isFlexible
          label={t("feed.post.new")}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate("NewPost")}
        />
      </Row>
    );
  }
  return (
    <Column gap="sm">
      {person.connectionStatus !== "connected" && <ConnectionButtons person={person} />}
      <Row gap="sm">
        <MessageButton
          target={{ userId: person.id }}
          isPrimary={person.connectionStatus === "connected"}
        />
        <CallPersonButton userId={person.id} name={person.name} />
      </Row>
    </Column>
  );
}
