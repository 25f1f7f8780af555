// A plane is `{ width, height, values }`: luma from 0 to 255, row by row.

function lumaOf({ width, height, data }) {
  const values = new Float32Array(width * height);
  for (let index = 0, at = 0; index < values.length; index++, at += 4) {
    values[index] = 0.299 * data[at] + 0.587 * data[at + 1] + 0.114 * data[at + 2];
  }
  return { width, height, values };
}

function halve({ width: stride, height: rows, values: source }) {
  const width = stride >> 1;
  const height = rows >> 1;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 2 * (y * stride + x);
      const total = source[at] + source[at + 1] + source[at + stride] + source[at + stride + 1];
      values[y * width + x] = total / 4;
    }
  }
  return { width, height, values };
}

/** An RGBA image (`{ width, height, data }`) as luma at full, half, quarter and eighth size. */
export function pyramidOf(image) {
  const full = lumaOf(image);
  const half = halve(full);
  const quarter = halve(half);
  return { full, half, quarter, eighth: halve(quarter) };
}

/** Cuts a plane, less `margin` pixels all round, into `{ x0, y0, x1, y1 }` areas, row by row. */
export function gridOver({ width, height }, columns, rows, margin = 0) {
  const edge = (index, count, size) => margin + Math.floor((index * (size - 2 * margin)) / count);
  return Array.from({ length: columns * rows }, (_, index) => {
    const column = index % columns;
    const row = Math.floor(index / columns);
    return {
      x0: edge(column, columns, width),
      y0: edge(row, rows, height),
      x1: edge(column + 1, columns, width),
      y1: edge(row + 1, rows, height),
    };
  });
}

/** A grid of squares of about `side` pixels. None if the plane is smaller than one. */
export function blocksOver(plane, side, margin = 0) {
  const count = (size) => Math.max(0, Math.floor((size - 2 * margin) / side));
  return gridOver(plane, count(plane.width), count(plane.height), margin);
}
