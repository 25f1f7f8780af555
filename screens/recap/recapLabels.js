export const resolutionName = (resolution) => (resolution === 2160 ? "4K" : `${resolution}p`);

export const rangeName = (labels, { from, to }) =>
  [...new Set([from, to])].map(labels.mediumDay).join(" – ");

export const orientationIcon = (orientation) => `phone-${orientation}-outline`;
