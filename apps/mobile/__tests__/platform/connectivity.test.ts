import NetInfo from "@react-native-community/netinfo";
import { createNetInfoConnectivity } from "../../src/platform/native/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}));

it("checks reachability against the app's own server", () => {
  createNetInfoConnectivity("https://api.example.test");
  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: "https://api.example.test/health",
    useNativeReachability: false
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, [[true]]],
  [{ isConnected: true, isInternetReachable: false }, [[false]]],
  [{ isConnected: false, isInternetReachable: null }, [[false]]],
  [{ isConnected: true, isInternetReachable: null }, []]
])("maps NetInfo state %j to listener calls %j", (state, expectedCalls) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(callback => callback(state));
  createNetInfoConnectivity("https://api.example.test").subscribe(listener);
  expect(listener.mock.calls).toEqual(expectedCalls);
});
