import "react-native-gesture-handler/jestSetup";

// Mocks that these libraries publish for their native modules. jest-expo brings those of Expo's own.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// Node 20 has no WebSocket, and a later Node's would really connect.
globalThis.WebSocket = class SilentSocket {
  close() {}
};

// React captures a stack trace for each element that it creates, and Jest raises this limit from Node's 10 to 100.
Error.stackTraceLimit = 10;
