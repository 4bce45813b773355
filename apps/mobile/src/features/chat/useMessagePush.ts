import { useEffect } from "react";
import { useStackNavigation } from "../../navigation/hooks";
import { useServices } from "../../services/appRuntime";

/** Shows the conversation of a message notification that the user opens. */
export function useMessagePush(): void {
  const { pushService } = useServices();
  const navigation = useStackNavigation();
  useEffect(
    () =>
      pushService?.onMessageOpened(({ conversationId }) =>
        navigation.navigate("Conversation", { conversationId })
      ),
    [pushService, navigation]
  );
}
