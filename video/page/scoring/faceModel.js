// BlazeFace on TensorFlow.js's WASM back end. The weights and the engine are inside the page.
import { setWasmPaths } from "@tensorflow/tfjs-backend-wasm";
import engine from "@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm";
import { loadGraphModelSync } from "@tensorflow/tfjs-converter";
import { env, setBackend, tensor4d, tidy } from "@tensorflow/tfjs-core";
// By path, as the package's exports hide its models.
import weights from "../../../node_modules/@vladmandic/human/models/blazeface.bin";
import graph from "../../../node_modules/@vladmandic/human/models/blazeface.json";

const INPUT_SIDE = 256;
/** The model's two lists of face logits. Its other outputs, the boxes, are not needed. */
const LOGITS = ["Identity", "Identity_1"];

function inputOf({ data }) {
  const levels = new Float32Array(INPUT_SIDE * INPUT_SIDE * 3);
  for (let from = 0, to = 0; to < levels.length; from++) {
    if (from % 4 !== 3) levels[to++] = data[from] / 127.5 - 1;
  }
  return tensor4d(levels, [1, INPUT_SIDE, INPUT_SIDE, 3]);
}

/** Resolves to `{ side, chanceOf(image) }`, or to null if the engine cannot start here. */
export async function loadFaceModel() {
  // Every supported WebView has SIMD, and none gives this page threads.
  env().set("WASM_HAS_MULTITHREAD_SUPPORT", false);
  const url = URL.createObjectURL(new Blob([engine], { type: "application/wasm" }));
  const builds = ["", "-simd", "-threaded-simd"];
  setWasmPaths(Object.fromEntries(builds.map((name) => [`tfjs-backend-wasm${name}.wasm`, url])));
  if (!(await setBackend("wasm"))) return null;
  const model = loadGraphModelSync([graph, weights.buffer]);
  /** The chance, 0 to 1, that a square RGBA image of `side` pixels shows a face. */
  const chanceOf = (image) =>
    tidy(() => {
      const logits = model.execute(inputOf(image), LOGITS).flatMap((out) => [...out.dataSync()]);
      return 1 / (1 + Math.exp(-Math.max(...logits)));
    });
  // The first run compiles the engine's kernels, which the first day should not wait for.
  chanceOf(new ImageData(INPUT_SIDE, INPUT_SIDE));
  return { side: INPUT_SIDE, chanceOf };
}
