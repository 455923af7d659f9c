import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { createNavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import { loadRequestedSampleData } from './previewSampleData';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices();
const navigationRef = createNavigationContainerRef();
loadRequestedSampleData(services);

// Playwright and the browser console control the stand-ins through this object.
window.leeward = { services, navigationRef };

export function PreviewApp() {
  // A phone build embeds these fonts. Text is drawn again when they arrive.
  useFonts({ Figtree_400Regular, Figtree_600SemiBold, Newsreader_500Medium });
  return (
    <View style={styles.page}>
      <View role="main" style={styles.phoneFrame}>
        <App services={services} navigationRef={navigationRef} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9D7D2' },
  phoneFrame: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
