import { usePageWidth } from "./usePageWidth.js";
import { useTextScale } from "./useTextScale";

/** The narrowest page, in points, on which text of the default size can share a line. */
const ROOMY = 270;

/** Whether text is so large for the screen that ornaments give way, and rows become columns. */
export const useIsCramped = () => usePageWidth() / useTextScale() < ROOMY;
