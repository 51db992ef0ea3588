import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A modal sheet; its children exist only while it is visible. iOS drops a modal that opens while
 * another closes, so a flow with several steps uses one Sheet.
 */
export function Sheet({ isVisible, ...props }: SheetFrameProps & { isVisible: boolean }) {
  if (!isVisible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetFrame {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
