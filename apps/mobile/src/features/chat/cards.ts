import type { CardKind } from "@tradehall/shared";
import i18next from "i18next";
import type { ComponentType } from "react";
import type { Tone } from "../../styles/theme";
import type { Message } from "./types";
import { describeCallEntry } from "../calls/callDisplay";
import { CallEntryCard } from "../calls/components/CallEntryCard";
import { MeetingCard } from "../calls/components/MeetingCard";

export interface CardDefinition {
  /** Fills the bubble. `message.sequence` grows whenever the card's record changes. */
  Component: ComponentType<{ cardId: string; message: Message }>;
  /** Returns the line that stands for the card in the chats list. */
  describePreview(
    parameters: Record<string, string>,
    isOwn: boolean
  ): { text: string; tone?: Tone };
}

export const CARDS: Record<CardKind, CardDefinition> = {
  call: {
    Component: CallEntryCard,
    describePreview(parameters, isOwn) {
      const { title, tone } = describeCallEntry(parameters, isOwn);
      return { text: title, tone };
    }
  },
  meeting: {
    Component: MeetingCard,
    describePreview: ({ title, isCancelled }) => ({
      text: i18next.t(isCancelled ? "calls.meeting.cancelledPreview" : "calls.meeting.preview", {
        title
      })
    })
  }
};
