import { findButton, findField } from "../../support/device";

export const captures = [
  { name: "sign-in", route: "SignIn", prepare: page => findButton(page, "Owner").waitFor() },
  {
    name: "sign-in-code",
    route: "SignInCode",
    async prepare(page) {
      await findField(page, "Email address").fill("sam@harbourcafe.test");
      await findButton(page, "Continue with email").click();
      await findField(page, "Code").fill("40718");
    }
  },
  { name: "profile-setup", route: "ProfileSetup", login: "New user" },
  { name: "not-found", route: "NotFound", login: "Owner", path: "/no-such-screen" }
];
