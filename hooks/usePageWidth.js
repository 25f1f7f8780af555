import { useWindowDimensions } from "react-native";
import { WIDEST_PAGE } from "../theme/scales.js";

export const usePageWidth = () => Math.min(useWindowDimensions().width, WIDEST_PAGE);
