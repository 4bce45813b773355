// The entry of debug builds: the native adapters, plus demo sign-in and a fake push service.
import { createNativeServices, getBuildSetting } from "../src/platform/native";
import { registerApp } from "../src/registerApp";
import { DemoSignIn } from "./DemoSignIn";
import { DEV_API_URL } from "./devServer";
import { createFakePushService } from "./fakePushService";

const services = createNativeServices(getBuildSetting("API_URL", DEV_API_URL));
const pushService = createFakePushService(services.device);
// A developer emits test pushes from the debugger's console.
Object.assign(globalThis, { pushService });
registerApp({
  services: { ...services, pushService },
  signInFooter: DemoSignIn
});
