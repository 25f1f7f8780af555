// react-native-web always says 1. A browser's text-size setting shows in the root's font size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;
