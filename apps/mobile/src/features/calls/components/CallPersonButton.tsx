import { CALL_TYPES } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Button } from "../../../components/ui";
import { CALL_ICONS } from "../callDisplay";
import { useCallConversation } from "../useStartCall";

export function CallPersonButton({ userId, name }: { userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const { callConversation, isStarting } = useCallConversation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        isFlexible
        label={t("calls.call")}
        icon="phone-outline"
        variant="tonal"
        isLoading={isStarting}
        requiresConnection
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t("calls.callName", { name })}
          onClose={() => setIsChoosing(false)}
          actions={CALL_TYPES.map(type => ({
            label: t(`calls.kinds.${type}`),
            icon: CALL_ICONS[type],
            onPress: () => callConversation({ userId }, type)
          }))}
        />
      )}
    </>
  );
}
