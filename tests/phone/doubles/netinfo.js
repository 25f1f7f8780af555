// @react-native-community/netinfo's own JavaScript, over a stand-in for its native module.
const { DeviceEventEmitter, NativeModules } = require("react-native");

let state = { type: "wifi", isConnected: true, details: {} };

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => state,
});

function setConnected(isConnected) {
  state = { type: isConnected ? "wifi" : "none", isConnected, details: null };
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

module.exports = {
  ...jest.requireActual("@react-native-community/netinfo"),
  __esModule: true,
  setConnected,
};
