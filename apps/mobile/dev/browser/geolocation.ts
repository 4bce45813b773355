import { POSITION_OPTIONS, type Geolocation } from "../../src/platform/geolocation";

export const browserGeolocation: Geolocation = {
  getPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
        () => resolve(null),
        POSITION_OPTIONS
      )
    )
};
