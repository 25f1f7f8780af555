export const EMPTY_DAY_ICONS = {
  nothingFilmed: "remove",
  photosOnly: "image-outline",
  inCloud: "cloud-outline",
  limitedAccess: "lock-closed-outline",
  screenRecording: "phone-portrait-outline",
  ownExport: "film-outline",
  unreadable: "alert-circle-outline",
  declined: "eye-off-outline",
};
