// The entry of debug builds: the native adapters, plus demo sign-in.
import { createNativeServices, getBuildSetting } from "../src/platform/native";
import { registerApp } from "../src/registerApp";
import { DemoSignIn } from "./DemoSignIn";
import { DEV_API_URL } from "./devServer";

registerApp({
  services: createNativeServices(getBuildSetting("API_URL", DEV_API_URL)),
  signInFooter: DemoSignIn
});
