import CommunityGeolocation from "@react-native-community/geolocation";
import { POSITION_OPTIONS, type Geolocation } from "../geolocation";

export const nativeGeolocation: Geolocation = {
  getPosition: () =>
    new Promise(resolve => {
      CommunityGeolocation.setRNConfiguration({
        skipPermissionRequests: false,
        authorizationLevel: "whenInUse"
      });
      CommunityGeolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
        () => resolve(null),
        POSITION_OPTIONS
      );
    })
};
