import { Modal } from "react-native";

/** Shows its content above every screen. With `onClose` it is modal; without, touches pass by. */
export default function TopLayer({ label, isCovered, onClose, children }) {
  if (!onClose) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
