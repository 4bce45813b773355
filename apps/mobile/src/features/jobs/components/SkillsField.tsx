import { MAX_SKILL_COUNT, MAX_SKILL_LENGTH, type CandidateProfileInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, Row, Section, Text, TextField, Touchable } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

export function SkillsField({
  control
}: {
  control: Control<CandidateProfileInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [text, setText] = useState("");
  const { value: skills, onChange } = useController({ control, name: "skills" }).field;
  const isFull = skills.length >= MAX_SKILL_COUNT;

  function addSkill(): void {
    const skill = text.trim();
    if (skill && !skills.includes(skill)) onChange([...skills, skill]);
    setText("");
  }

  return (
    <Section title={t("jobs.profile.skills")}>
      <Card>
        <TextField
          label={t("jobs.profile.addSkill")}
          placeholder={t("jobs.profile.skillPlaceholder")}
          hint={isFull ? t("jobs.profile.skillLimit", { limit: MAX_SKILL_COUNT }) : undefined}
          editable={!isFull}
          maxLength={MAX_SKILL_LENGTH}
          value={text}
          onChangeText={setText}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={addSkill}
          onBlur={addSkill}
        />
        {skills.length > 0 && (
          <Row gap="sm" style={styles.skills}>
            {skills.map(skill => (
              <Touchable
                key={skill}
                aria-label={t("jobs.profile.removeSkill", { skill })}
                style={[styles.skill, { backgroundColor: tones.blue.tint }]}
                onPress={() => onChange(skills.filter(otherSkill => otherSkill !== skill))}
              >
                <Text variant="label" tone="blue" style={styles.label}>
                  {skill}
                </Text>
                <Icon name="close" size={16} tone="blue" />
              </Touchable>
            ))}
          </Row>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  skills: { flexWrap: "wrap" },
  skill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 44,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderRadius: radius.full
  },
  label: { flexShrink: 1 }
});
