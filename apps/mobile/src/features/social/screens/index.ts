export { BlockedPeopleScreen } from "./BlockedPeopleScreen";
export { BusinessProfileScreen } from "./BusinessProfileScreen";
export { ConnectionsScreen } from "./ConnectionsScreen";
export { EditBusinessProfileScreen } from "./EditBusinessProfileScreen";
export { FollowingScreen } from "./FollowingScreen";
export { PersonProfileScreen } from "./PersonProfileScreen";
export { ReportContentScreen } from "./ReportContentScreen";
