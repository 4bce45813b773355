export { FollowUpsScreen } from "./FollowUpsScreen";
export { EditLeadScreen, NewLeadScreen } from "./LeadFormScreens";
export { LeadScreen } from "./LeadScreen";
export { LeadsScreen } from "./LeadsScreen";
export { NewActivityScreen } from "./NewActivityScreen";
export { QuoteLeadScreen } from "./QuoteLeadScreen";
