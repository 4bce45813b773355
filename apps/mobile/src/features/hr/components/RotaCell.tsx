import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Text, Touchable } from "../../../components/ui";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { RotaShift } from "../rotaQueries";

// Seven cells share the screen's width, so their text can grow only a little.
const CELL_TEXT = { variant: "tabLabel", maxFontSizeMultiplier: 1.3 } as const;

interface RotaCellProps {
  /** The member and the day. */
  label: string;
  shifts: RotaShift[];
  isOnLeave: boolean;
  /** Receives no shift for an empty day. */
  onPress(shift?: RotaShift): void;
}

export function RotaCell({ label, shifts, isOnLeave, onPress }: RotaCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Column isFlexible gap="xs">
      {shifts.map(shift => {
        const { id, startTime, endTime, isPublished } = shift;
        const tone = isPublished ? "green" : "blue";
        const borderColor = isPublished ? tones.green.tint : tones.blue.text;
        return (
          <Touchable
            key={id}
            aria-label={t(isPublished ? "hr.rota.shiftCell" : "hr.rota.draftCell", {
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
      {(isOnLeave || shifts.length === 0) && (
        <Touchable
          aria-label={t(isOnLeave ? "hr.rota.leaveCell" : "hr.rota.emptyCell", { label })}
          onPress={() => onPress()}
          style={[
            styles.cell,
            { backgroundColor: isOnLeave ? tones.amber.tint : colors.inputBackground }
          ]}
        >
          {isOnLeave ? (
            <>
              <Icon name="beach" size={16} tone="amber" />
              <Text {...CELL_TEXT} tone="amber">
                {t("hr.leave.title")}
              </Text>
            </>
          ) : (
            <Icon name="plus" size={16} color="textSecondary" />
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
