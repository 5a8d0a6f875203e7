import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, Platform, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Button } from '../components/buttons/Button';
import { DoubleTapShield } from '../components/buttons/DoubleTapShield';
import { Header } from '../components/screen/Header';
import { RetryButton } from '../pages/common/page/RetryButton';
import { Problem } from '../pages/Problem';
import { keepRemembering } from '../stores/remember';
import { openData, recover, start, useStartup } from '../stores/startup';
import { colors } from '../utils/look/theme';
import { strings } from '../utils/words/strings';
import { Navigation } from './Navigation';

function Crashed({ resetErrorBoundary }) {
  return (
    <Problem title={strings.crash.title} hint={strings.crash.body}>
      <Button
        testID="retry"
        variant="primary"
        label={strings.crash.back}
        onPress={() => resetErrorBoundary()}
      />
    </Problem>
  );
}

/** Waits for the remembered material, so that nothing typed is overtaken by it. */
function StartupGate() {
  const { status, reason, resumed } = useStartup();
  useLayoutEffect(() => (resumed ? keepRemembering() : undefined), [resumed]);
  // The status bar's text is light from the first frame, so it needs its dark ground.
  if (status === 'starting') return <Header />;
  if (status === 'running') return <Navigation />;
  return (
    <Problem title={strings.blocked.title} hint={strings.refusals[reason]}>
      <RetryButton onRetry={openData} />
    </Problem>
  );
}

export function App() {
  // Not a passive effect: storage is then being read while the first frame is drawn.
  useLayoutEffect(() => {
    start();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* On iOS the root view controller sets the style, and StatusBar would report an error. */}
      {Platform.OS === 'android' && <StatusBar barStyle="light-content" />}
      {/* Under Android's edge-to-edge nothing else makes room for the keyboard. */}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.app}>
        <ErrorBoundary FallbackComponent={Crashed} onReset={recover}>
          <StartupGate />
        </ErrorBoundary>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
