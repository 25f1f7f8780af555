export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** 0 if there are no values. */
export const mean = (values) => sum(values) / (values.length || 1);

/** The value that `share` of `values` lie below, or 0 if there are none. */
export const percentile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor(share * (values.length - 1))] ?? 0;
