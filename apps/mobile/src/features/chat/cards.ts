import type { CardKind } from "@tradehall/shared";
import i18next from "i18next";
import type { ComponentType } from "react";
import type { Tone } from "../../styles/theme";
import type { Message } from "./types";
import { describeCallEntry } from "../calls/callDisplay";
import { CallEntryCard } from "../calls/components/CallEntryCard";
import { MeetingCard } from "../calls/components/MeetingCard";
import { CampaignMessageCard } from "../campaigns/components/CampaignMessageCard";
import { ListingChatCard } from "../marketplace/components/ListingChatCard";
import { OrderChatCard, TradeDocumentChatCard } from "../orders/components/ChatCards";

export interface CardProps {
  cardId: string;
  message: Message;
}

export interface CardDefinition {
  /** Fills the bubble. `message.sequence` grows whenever the card's record changes. */
  Component: ComponentType<CardProps>;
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
  listing: {
    Component: ListingChatCard,
    describePreview: ({ title, isEnquiry }) => ({
      text: i18next.t(`marketplace.listing.${isEnquiry ? "enquiryPreview" : "preview"}`, { title })
    })
  },
  order: {
    Component: OrderChatCard,
    describePreview: ({ number }) => ({ text: i18next.t("orders.title", { number }) })
  },
  tradeDocument: {
    Component: TradeDocumentChatCard,
    describePreview: ({ kind, number }) => ({
      text: `${i18next.t(`documents.kinds.${kind === "quote" ? kind : "invoice"}.name`)} ${number}`
    })
  },
  campaign: {
    Component: CampaignMessageCard,
    describePreview: ({ excerpt = "" }) => ({ text: excerpt })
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
