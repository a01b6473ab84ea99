/** The dev entry point: the app in a browser, with stand-ins for the native modules. */
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { navigationRef } from '@/services/navigationRef';
import { updatePreferences } from '@/services/preferences';
import { queryClient } from '@/services/queryClient';

import { createPreviewAdapters } from './adapters';
import { useDirection } from './adapters/layoutDirection';
import { setFontScale } from './fontScale';
import { installLeftEdgeScrollOffsets } from './rtlScrolling';

const adapters = createPreviewAdapters();

// Hides inactive tabs, as on a phone.
enableScreens();
installLeftEdgeScrollOffsets();

// The screenshot command opens screens and switches language through these.
globalThis.nabzPreview = { navigationRef, queryClient, setFontScale, updatePreferences };

function Preview() {
  const direction = useDirection((store) => store.direction);
  return (
    <View dir={direction} style={StyleSheet.absoluteFill}>
      <App adapters={adapters} />
    </View>
  );
}

registerRootComponent(Preview);
