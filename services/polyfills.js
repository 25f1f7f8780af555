// Hermes has no TextDecoder and may lack Symbol.asyncIterator, and mediabunny uses both as it loads.
// Expo's runtime installs them, so it must load first. Expo's bundler adds the web streams.
import "expo";
