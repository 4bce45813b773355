import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { PersonRow } from "../../social/components/PersonRow";
import { PeoplePicker } from "../components/PeoplePicker";
import { useOpenConversation } from "../useOpenConversation";

export function NewChatScreen({ navigation }: ScreenProps<"NewChat">): ReactElement {
  const { t } = useTranslation();
  const { openConversation, isOpening } = useOpenConversation("replace");
  return (
    <Screen title={t("chat.newChat.title")}>
      <PeoplePicker
        header={
          <ListRow
            title={t("chat.group.new")}
            leading={
              <IconTile icon="account-multiple-plus-outline" tone="green" size={44} isRound />
            }
            onPress={() => navigation.navigate("NewGroup")}
          />
        }
        renderPerson={person => (
          <PersonRow
            person={person}
            trailing={null}
            onPress={() => !isOpening && openConversation({ userId: person.id })}
          />
        )}
      />
    </Screen>
  );
}
