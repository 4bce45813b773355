import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Text, Touchable } from "../../../components/ui";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { RotaShift } from "../rotaQueries";
import type { DayState } from "../rotaRules";

// Seven cells share the screen's width, so their text can grow only a little.
const CELL_TEXT = { variant: "tabLabel", maxFontSizeMultiplier: 1.3 } as const;

const STATE_ICONS = { free: "plus", leave: "beach", elsewhere: "store-outline" } as const;

interface RotaCellProps {
  /** The member and the day. */
  label: string;
  shifts: RotaShift[];
  state: DayState;
  /** Receives no shift for an empty day. */
  onPress(shift?: RotaShift): void;
}

export function RotaCell({ label, shifts, state, onPress }: RotaCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const stateTone = state === "leave" ? "amber" : undefined;
  return (
    <Column isFlexible gap="xs">
      {shifts.map(shift => {
        const { id, startTime, endTime, isPublished } = shift;
        const tone = isPublished ? "green" : "blue";
        const borderColor = isPublished ? tones.green.tint : tones.blue.text;
        return (
          <Touchable
            key={id}
            aria-label={t(isPublished ? "hr.rota.cells.published" : "hr.rota.cells.draft", {
              label,
              startTime,
              endTime
            })}
            onPress={() => onPress(shift)}
            style={[styles.cell, styles.shift, { backgroundColor: tones[tone].tint, borderColor }]}
          >
            <Text {...CELL_TEXT} tone={tone}>
              {startTime}
            </Text>
            <Text {...CELL_TEXT} tone={tone}>
              {endTime}
            </Text>
          </Touchable>
        );
      })}
      {(state === "leave" || shifts.length === 0) && (
        <Touchable
          aria-label={t(`hr.rota.cells.${state}`, { label })}
          onPress={() => onPress()}
          style={[
            styles.cell,
            { backgroundColor: stateTone ? tones[stateTone].tint : colors.inputBackground }
          ]}
        >
          <Icon name={STATE_ICONS[state]} size={16} color="textSecondary" tone={stateTone} />
          {state !== "free" && (
            <Text {...CELL_TEXT} color="textSecondary" tone={stateTone}>
              {t(`hr.rota.states.${state}`)}
            </Text>
          )}
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: size.search,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center"
  },
  shift: { borderWidth: 1, borderStyle: "dashed" }
});
