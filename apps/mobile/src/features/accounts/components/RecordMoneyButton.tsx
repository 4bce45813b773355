import { MONEY_MOVEMENT_KINDS } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Button, ScreenFooter } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { MOVEMENT_ICON_STYLES } from "../accountDisplay";

/** The pinned button that offers each kind of movement, starting from `accountKey` if given. */
export function RecordMoneyButton({ accountKey }: { accountKey?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = MONEY_MOVEMENT_KINDS.map(kind => ({
    ...MOVEMENT_ICON_STYLES[kind],
    label: t(`accounts.movements.${kind}.title`),
    hint: t(`accounts.movements.${kind}.hint`),
    onPress: () => navigation.navigate("MoveMoney", { kind, accountKey })
  }));
  return (
    <ScreenFooter>
      <Button
        label={t("accounts.record")}
        icon="swap-horizontal"
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t("accounts.recordSection")}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}
