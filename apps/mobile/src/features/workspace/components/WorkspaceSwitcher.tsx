import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Column,
  Icon,
  IconTile,
  ListRow,
  OptionRow,
  Row,
  Sheet,
  Text,
  Touchable
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { size, spacing } from "../../../styles/theme";
import { useMembershipsQuery } from "../../business/queries";
import { getRoleName } from "../../business/roleName";
import { getOpenLocations, useSelectWorkspace, useWorkspace } from "../../business/workspace";

/** The header's business name, which opens the list of businesses and locations. */
export function WorkspaceSwitcher(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  const members = useMembershipsQuery().data ?? [];
  const selectWorkspace = useSelectWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  function selectLocation(businessId: string, locationId: string): void {
    setIsOpen(false);
    selectWorkspace({ businessId, locationId });
  }

  function openCreateBusiness(): void {
    setIsOpen(false);
    navigation.navigate("CreateBusiness");
  }

  return (
    <>
      <Touchable
        accessibilityHint={t("workspace.switch")}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar name={workspace.business.name} url={workspace.business.logoUrl} tone="green" />
        <Column isFlexible>
          <Row gap="xs">
            <Text variant="screenTitle" numberOfLines={1} style={styles.name}>
              {workspace.business.name}
            </Text>
            <Icon name="chevron-down" size={22} />
          </Row>
          <Text
            variant="secondary"
            numberOfLines={1}
          >{`${workspace.location.name} · ${getRoleName(workspace.member)}`}</Text>
        </Column>
      </Touchable>
      {isOpen && (
        <Sheet title={t("workspace.switcherTitle")} onClose={() => setIsOpen(false)}>
          {members.flatMap(member =>
            getOpenLocations(member).map(location => (
              <OptionRow
                key={location.id}
                title={member.business.name}
                subtitle={`${location.name} · ${getRoleName(member)}`}
                leading={
                  <Avatar name={member.business.name} url={member.business.logoUrl} tone="green" />
                }
                isSelected={location.id === workspace.location.id}
                onPress={() => selectLocation(member.business.id, location.id)}
              />
            ))
          )}
          <ListRow
            title={t("business.createTitle")}
            leading={<IconTile icon="plus" tone="blue" size={40} isRound />}
            onPress={openCreateBusiness}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md
  },
  name: { flexShrink: 1 }
});
