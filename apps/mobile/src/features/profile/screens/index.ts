export { EditProfileScreen } from "./EditProfileScreen";
