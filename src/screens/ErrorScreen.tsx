import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { MessageView } from '../components/MessageView';
import { MoonIllustration } from '../features/moon/MoonIllustration';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <MessageView
        illustration={<MoonIllustration icon={TriangleAlert} />}
        title="Something went wrong"
        message="Moonward ran into a problem. Your saved locations and settings are safe."
      >
        <Button label="Start again" onPress={() => resetErrorBoundary()} />
      </MessageView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
