import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../ui';

/** The frame of a chat, in a tab or a stack screen. It shrinks to the space above the keyboard. */
export function ChatScreen({ header, children }) {
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset that Screen adds.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen header={header} isScrollable={false}>
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
