import {
  MAX_CONTACT_TAG_COUNT,
  MAX_CONTACT_TAG_LENGTH,
  removeDuplicateTags
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text, TextField, Touchable } from "../../../components/ui";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useContactTags } from "../queries";

const MAX_SUGGESTION_COUNT = 8;

interface TagsFieldProps {
  tags: string[];
  onChange(tags: string[]): void;
  /** The form owns the typed text, so that saving also adds a tag that was not confirmed. */
  typedTag: string;
  onTypedTagChange(text: string): void;
}

export function appendTag(tags: string[], text: string): string[] {
  return text.trim() ? removeDuplicateTags([...tags, text.trim()]) : tags;
}

export function TagsField({
  tags,
  onChange,
  typedTag,
  onTypedTagChange
}: TagsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const suggestions = useContactTags()
    .filter(tag => tag.toLowerCase().includes(typedTag.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  const isFull = tags.length >= MAX_CONTACT_TAG_COUNT;
  const options = removeDuplicateTags(isFull ? tags : [...tags, ...suggestions]);

  function addTag(text: string): void {
    onChange(appendTag(tags, text));
    onTypedTagChange("");
  }

  return (
    <Column gap="sm">
      <TextField
        label={t("contacts.addTag")}
        hint={isFull ? t("contacts.tagLimit", { maximum: MAX_CONTACT_TAG_COUNT }) : undefined}
        value={typedTag}
        onChangeText={onTypedTagChange}
        onSubmitEditing={() => addTag(typedTag)}
        submitBehavior="submit"
        returnKeyType="done"
        maxLength={MAX_CONTACT_TAG_LENGTH}
        readOnly={isFull}
      />
      <Row style={styles.options}>
        {options.map(tag => {
          const isSelected = tags.includes(tag);
          const tone = isSelected ? "green" : undefined;
          const backgroundColor = isSelected ? tones.green.tint : colors.inputBackground;
          return (
            <Touchable
              key={tag}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() =>
                isSelected ? onChange(tags.filter(other => other !== tag)) : addTag(tag)
              }
              style={styles.touchTarget}
            >
              <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
                <Icon
                  name={isSelected ? "check" : "plus"}
                  size={16}
                  color="textSecondary"
                  tone={tone}
                />
                <Text variant="label" tone={tone} style={styles.label}>
                  {tag}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { flexWrap: "wrap", columnGap: spacing.sm },
  touchTarget: { minHeight: size.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: { borderRadius: radius.full, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 }
});
