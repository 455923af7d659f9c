import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Panic Flow, or returns to the flow that is already open. */
export function useOpenPanicFlow() {
  const navigation = useNavigation();
  return () => navigation.navigate('PanicFlow', { source: 'app' }, { pop: true });
}
