// Puts stand-ins for expo-media-library's Swift and Kotlin under its own JavaScript, both APIs.
// Import this before anything that imports the library. Files lie on the expo-file-system double.
import { legacyModule } from "./mediaLibrary/legacyModule.js";
import { copyFromLibrary, nextModule } from "./mediaLibrary/nextModule.js";

jest.doMock("../../../node_modules/expo-media-library/src/ExpoMediaLibrary", () => legacyModule);
jest.doMock("../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext", () => nextModule);
jest.doMock("expo-file-system/legacy", () => ({ copyAsync: copyFromLibrary }));

export { phoneLibrary } from "./mediaLibrary/store.js";
