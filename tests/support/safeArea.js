import library from 'react-native-safe-area-context/jest/mock';
import { useDevice } from './device';

// The library's own stand-in, with the insets of the phone in the hand.

function SafeAreaProvider({ children }) {
  const insets = useDevice((device) => device.insets);
  return (
    <library.SafeAreaProvider initialMetrics={{ insets }}>{children}</library.SafeAreaProvider>
  );
}

export const safeArea = { ...library, SafeAreaProvider };
