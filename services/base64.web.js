import { base64Of, bytesOf } from "../video/page/bytes.js";

export const base64 = { encode: base64Of, decode: bytesOf };
