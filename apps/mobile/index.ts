import { createNativeServices, getBuildSetting } from "./src/platform/native";
import { registerApp } from "./src/registerApp";

registerApp({ services: createNativeServices(getBuildSetting("API_URL")) });
