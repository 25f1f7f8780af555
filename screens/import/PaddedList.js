import { useSafeAreaInsets } from "react-native-safe-area-context";
import LongList from "../../components/LongList.js";
import { GUTTER } from "../../theme/scales.js";

/** A long list inside the page's gutters, which ends clear of the home bar. */
export default function PaddedList(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <LongList
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
      {...props}
    />
  );
}
