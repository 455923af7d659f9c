import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each branch is loaded on demand, because native modules throw on import in a browser.
registerRootComponent(
  Platform.OS === 'web' ? require('./PreviewApp').PreviewApp : require('./PhoneApp').PhoneApp,
);
