import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { createNavigationContainerRef } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import { loadRequestedSampleData } from './previewSampleData';
import { createPreviewServices } from './previewServices';

// A phone build embeds these fonts. A browser draws text again when they arrive.
const FONT_URLS = { Figtree_400Regular, Figtree_600SemiBold, Newsreader_500Medium };
for (const [family, url] of Object.entries(FONT_URLS)) {
  const fontFace = new FontFace(family, `url("${url}")`);
  document.fonts.add(fontFace);
  fontFace.load();
}

const services = createPreviewServices();
const navigationRef = createNavigationContainerRef();
loadRequestedSampleData(services);

// Playwright and the browser console control the stand-ins through this object.
window.leeward = { services, navigationRef };

export function PreviewApp() {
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
