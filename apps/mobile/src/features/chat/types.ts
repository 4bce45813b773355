import type { Schemas } from "../../services/api/types";

export type Conversation = Schemas["Conversation"];
export type ConversationSummary = Schemas["ConversationSummary"];
export type ConversationMember = Schemas["ConversationMember"];
export type Message = Schemas["Message"];
export type Media = Schemas["Media"];
