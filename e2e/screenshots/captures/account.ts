import { createTestUser } from "../../support/api";
import { signInThroughScreens } from "../../support/device";

async function signInAfterDeletion(page) {
  const user = await createTestUser();
  await user.request("POST", "/me/deletion", { confirmation: "DELETE" });
  await signInThroughScreens(page, user.email);
}

export const captures = [
  { name: "notifications", route: "Notifications", login: "Owner", path: "/notifications" },
  {
    name: "notification-settings",
    route: "NotificationSettings",
    login: "Owner",
    path: "/settings/notifications"
  },
  { name: "settings", route: "Settings", login: "Owner", path: "/settings" },
  { name: "settings-devices", route: "Devices", login: "Owner", path: "/settings/devices" },
  {
    name: "account-delete",
    route: "DeleteAccount",
    login: "Cashier",
    path: "/settings/delete-account"
  },
  {
    name: "account-delete-owner",
    route: "DeleteAccount",
    login: "Owner",
    path: "/settings/delete-account"
  },
  { name: "account-deletion-pending", route: "DeletionPending", prepare: signInAfterDeletion }
];
