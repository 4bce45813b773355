import { isOpenLeadStage, LEAD_STAGES, type LeadStage } from "@tradehall/shared";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Chips } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { StageTotal } from "../queries";
import { useLeadDrag } from "../useLeadDrag";
import { useStageChange } from "../useStageChange";
import { DragLayer } from "./DragLayer";
import { LeadColumn } from "./LeadColumn";

const MAX_COLUMN_WIDTH = 340;
/** The gutter, the gap and the visible edge of the next column. */
const COLUMN_MARGIN = 84;

export function LeadBoard({
  stages,
  search
}: {
  stages: StageTotal[];
  search: string;
}): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  const { width } = useWindowDimensions();
  const boardRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollXRef = useRef(0);
  const [visibleStage, setVisibleStage] = useState<LeadStage>("new");
  const { openStageMenu, changeStage, sheet } = useStageChange();
  const columnWidth = Math.min(width - COLUMN_MARGIN, MAX_COLUMN_WIDTH);
  const columnStride = columnWidth + spacing.md;
  const drag = useLeadDrag(
    boardRef,
    () => ({ columnStride, scrollX: scrollXRef.current }),
    changeStage
  );

  function trackScroll(scrollX: number): void {
    scrollXRef.current = scrollX;
    const stage = LEAD_STAGES[Math.round(scrollX / columnStride)];
    if (stage) setVisibleStage(stage);
  }

  return (
    <>
      <Chips
        isOnGroupedBackground
        options={stages.map(({ stage, count }) => {
          const label = t(`crm.stages.${stage}`);
          return { value: stage, label: isOpenLeadStage(stage) ? `${label} ${count}` : label };
        })}
        value={visibleStage}
        onChange={stage =>
          scrollViewRef.current?.scrollTo({ x: LEAD_STAGES.indexOf(stage) * columnStride })
        }
      />
      <View ref={boardRef} collapsable={false} style={styles.board}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          snapToInterval={columnStride}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={event => trackScroll(event.nativeEvent.contentOffset.x)}
          // The last column can scroll to the start too.
          contentContainerStyle={[
            styles.columns,
            { paddingRight: width - columnWidth - spacing.lg }
          ]}
        >
          {stages.map(total => (
            <LeadColumn
              key={total.stage}
              total={total}
              search={search}
              width={columnWidth}
              drag={drag}
              onOpenMenu={openStageMenu}
              onRefresh={() => queryClient.invalidateQueries({ queryKey: [businessId] })}
            />
          ))}
        </ScrollView>
        {drag.draggedLead && (
          <DragLayer
            lead={drag.draggedLead}
            cardWidth={columnWidth}
            targetStage={drag.targetStage}
            cardPosition={drag.cardPosition}
          />
        )}
      </View>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { paddingLeft: spacing.lg, gap: spacing.md }
});
