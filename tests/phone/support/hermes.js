// Leaves the tests only the globals that a phone has: Hermes's, React Native's and Expo's. So a
// library that needs more fails here too.
const { AbortController, AbortSignal } = require("abort-controller/dist/abort-controller");

const drop = (owner, names) => names.forEach((name) => delete owner[name]);
const INTL_HAS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

drop(Array.prototype, ["toSorted"]);
drop(Object.getPrototypeOf(Uint8Array.prototype), ["toSorted", "toReversed", "with"]);
drop(ArrayBuffer.prototype, ["resize", "transfer"]);
drop(Object, ["groupBy"]);
drop(Map, ["groupBy"]);
drop(Array, ["fromAsync"]);
drop(
  Intl,
  Object.getOwnPropertyNames(Intl).filter((name) => !INTL_HAS.includes(name)),
);
drop(globalThis, [
  ...["Atomics", "BroadcastChannel", "CompressionStream", "crypto", "DecompressionStream"],
  ...["FinalizationRegistry", "Iterator", "MessageChannel", "SharedArrayBuffer", "WebAssembly"],
  ...["ReadableStream", "TransformStream", "WritableStream", "navigator"],
]);

Object.assign(globalThis, { AbortController, AbortSignal, navigator: { product: "ReactNative" } });

// The streams that Expo's bundler puts first in every bundle.
jest.isolateModules(() => require("expo/virtual/streams"));
