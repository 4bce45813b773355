// The entry of the browser preview. Expo must load first, or icon fonts do not.
import "expo";
import "./browser/preview.css";
import { ROUTES } from "../src/navigation/routes";
import { TABS } from "../src/navigation/TabNavigator";
import { registerApp } from "../src/registerApp";
import { createBrowserServices } from "./browser/services";
import { loadPreviewFonts } from "./browser/fonts";
import { DemoSignIn } from "./DemoSignIn";
import { DEV_API_URL } from "./devServer";
import { createFakePushService } from "./fakePushService";

// End-to-end tests point the preview at their own server, and check that each route has a screenshot.
const apiUrl = localStorage.getItem("preview.apiUrl") ?? DEV_API_URL;
Object.assign(window, { routeNames: [...TABS.map(tab => tab.name), ...Object.keys(ROUTES)] });

loadPreviewFonts();
const services = createBrowserServices(apiUrl);
const pushService = createFakePushService(services.device);
// A developer emits test pushes from the debugger's console.
Object.assign(globalThis, { pushService });
registerApp({
  services: { ...services, pushService },
  signInFooter: DemoSignIn
});
