import { failure } from "../../utils/errors.js";

export const noAccess = () => failure("noAccess", "The app has no access to the photo library.");

export const missingSource = ({ name }) =>
  failure("missingSource", `${name} is no longer in the library.`);

export const inCloud = ({ name }) => failure("inCloud", `${name} is in iCloud.`);

/** `taken` is the photo's own date, `{ dayKey, instantMs }`, if it has one. */
export const stillPhoto = ({ name }, taken = null) =>
  failure("stillPhoto", `${name} is a still photo.`, { taken });
