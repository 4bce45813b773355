import { MAX_GROUP_MEMBER_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import {
  Avatar,
  Button,
  Icon,
  ListRow,
  Screen,
  ScreenFooter,
  Text,
  Touchable,
  useFeedback,
  Column
} from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { getFirstName } from "../messageDisplay";
import { PeoplePicker } from "./PeoplePicker";

type Person = Schemas["UserSummary"];

interface MemberPickerProps {
  title: string;
  /** The group's present members, who cannot be chosen. */
  memberIds: string[];
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit(userIds: string[]): void;
}

/** A screen for choosing people to add to a group. */
export function MemberPicker({
  title,
  memberIds,
  submitLabel,
  isSubmitting,
  onSubmit
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useFeedback();
  const [selected, setSelected] = useState<Person[]>([]);
  const selectedIds = selected.map(person => person.id);

  function togglePerson(person: Person): void {
    if (selectedIds.includes(person.id)) setSelected(selected.filter(({ id }) => id !== person.id));
    else if (memberIds.length + selected.length < MAX_GROUP_MEMBER_COUNT)
      setSelected([person, ...selected]);
    else showToast(t("errors.GROUP_FULL", { maxCount: MAX_GROUP_MEMBER_COUNT }));
  }

  function renderPerson(person: Person): ReactElement {
    const isMember = memberIds.includes(person.id);
    const isChecked = isMember || selectedIds.includes(person.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        disabled={isMember}
        title={person.name}
        subtitle={isMember ? t("chat.group.alreadyMember") : person.headline}
        leading={<Avatar name={person.name} url={person.avatarUrl} />}
        trailing={
          <Icon
            name={isChecked ? "check-circle" : "circle-outline"}
            color={isChecked ? "primary" : "textSecondary"}
          />
        }
        onPress={() => togglePerson(person)}
      />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={
        selected.length > 0
          ? t("chat.group.selectedCount", { count: selected.length })
          : t("chat.group.choose")
      }
    >
      <Column isFlexible>
        <PeoplePicker renderPerson={renderPerson} />
      </Column>
      <ScreenFooter>
        {selected.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
          >
            {selected.map(person => (
              <Touchable
                key={person.id}
                aria-label={t("chat.group.deselect", { name: person.name })}
                onPress={() => togglePerson(person)}
                style={[styles.chip, { backgroundColor: colors.inputBackground }]}
              >
                <Avatar name={person.name} url={person.avatarUrl} size={28} />
                <Text variant="label" color="textPrimary">
                  {getFirstName(person.name)}
                </Text>
                <Icon name="close" size={18} color="textSecondary" />
              </Touchable>
            ))}
          </ScrollView>
        )}
        <Button
          label={submitLabel}
          isDisabled={selected.length === 0}
          isLoading={isSubmitting}
          requiresConnection
          onPress={() => onSubmit(selectedIds)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
  chip: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full
  }
});
