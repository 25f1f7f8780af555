import { FullWindowOverlay } from "react-native-screens";

// iOS will not present a Modal from a screen that already presents one, and draws a presented
// screen over the app's root. An overlay on the window itself is above both.
export default function TopLayer({ onClose, children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={Boolean(onClose)}>
      {children}
    </FullWindowOverlay>
  );
}
