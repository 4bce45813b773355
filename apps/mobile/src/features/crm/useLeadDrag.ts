import { LEAD_STAGES, type LeadStage } from "@tradehall/shared";
import { useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useIsOnline } from "../../services/appRuntime";
import { spacing } from "../../styles/theme";
import type { Lead } from "./queries";

export const DROP_BAR_HEIGHT = 84;
export const DRAG_DELAY_MS = 300;

interface Point {
  x: number;
  y: number;
}

interface BoardLayout {
  width: number;
  height: number;
  /** A column's width and the gap after it. */
  columnStride: number;
  scrollX: number;
}

/** Returns the stage of the drop bar's target or the column at `point`, in the board's coordinates. */
export function findDropStage(point: Point, board: BoardLayout): LeadStage | null {
  if (point.y < 0) return null;
  const position =
    point.y >= board.height - DROP_BAR_HEIGHT
      ? (point.x / board.width) * LEAD_STAGES.length
      : (point.x + board.scrollX - spacing.lg) / board.columnStride;
  return LEAD_STAGES[Math.floor(position)] ?? null;
}

export interface LeadDrag {
  draggedLead: Lead | null;
  targetStage: LeadStage | null;
  /** The dragged card's top left corner, in the board's coordinates. */
  cardPosition: SharedValue<Point>;
  createGesture(lead: Lead): PanGesture;
}

/** A long press lifts a card. The callbacks run on the JavaScript thread. */
export function useLeadDrag(
  boardRef: RefObject<View | null>,
  getColumnLayout: () => Pick<BoardLayout, "columnStride" | "scrollX">,
  onDrop: (lead: Lead, stage: LeadStage) => void
): LeadDrag {
  const isOnline = useIsOnline();
  const [draggedLead, setDraggedLead] = useState<Lead | null>(null);
  const [targetStage, setTargetStage] = useState<LeadStage | null>(null);
  const cardPosition = useSharedValue({ x: 0, y: 0 });
  const boardFrame = useRef({ x: 0, y: 0, width: 0, height: 0 });
  const gripOffset = useRef({ x: 0, y: 0 });

  function trackPointer(event: { absoluteX: number; absoluteY: number }): LeadStage | null {
    const frame = boardFrame.current;
    const point = { x: event.absoluteX - frame.x, y: event.absoluteY - frame.y };
    cardPosition.set({ x: point.x - gripOffset.current.x, y: point.y - gripOffset.current.y });
    return findDropStage(point, { ...frame, ...getColumnLayout() });
  }

  function createGesture(lead: Lead): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(isOnline)
      .activateAfterLongPress(DRAG_DELAY_MS)
      .onBegin(({ x, y }) => {
        gripOffset.current = { x, y };
        boardRef.current?.measureInWindow((left, top, width, height) => {
          boardFrame.current = { x: left, y: top, width, height };
        });
      })
      .onStart(event => {
        trackPointer(event);
        setTargetStage(lead.stage);
        setDraggedLead(lead);
      })
      .onUpdate(event => setTargetStage(trackPointer(event)))
      .onEnd((event, isCompleted) => {
        const stage = trackPointer(event);
        // A press that never moved must not drop on the bar that appeared beneath it.
        const hasMoved = Math.hypot(event.translationX, event.translationY) > spacing.lg;
        if (isCompleted && hasMoved && stage) onDrop(lead, stage);
      })
      .onFinalize(() => setDraggedLead(null));
  }

  return { draggedLead, targetStage, cardPosition, createGesture };
}
