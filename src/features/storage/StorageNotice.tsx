import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/theme';
import type { PersistedDocument, StorageProblem } from './persistDocument';

function describeProblem(problem: StorageProblem, subject: string): string {
  return {
    readFailed: `Couldn’t open your ${subject}. They are untouched, but changes aren’t being saved.`,
    writeFailed: `Couldn’t save changes to your ${subject}. Your phone may be full.`,
    damaged: `Some of your ${subject} couldn’t be read. The rest are here, and a backup was kept.`,
    newerVersion: `Your ${subject} came from a newer Moonward. A full backup was kept.`,
  }[problem];
}

type Props = { document: PersistedDocument; subject: string };

/** Floats over the top of any screen while `document` has a problem. */
export function StorageNotice({ document, subject }: Props) {
  const insets = useSafeAreaInsets();
  const { problem } = useStore(document.statusStore);
  if (!problem) return null;
  return (
    <View style={[styles.notice, { top: insets.top + spacing.xs }]}>
      <Banner icon={null} message={describeProblem(problem, subject)}>
        {(problem === 'readFailed' || problem === 'writeFailed') && (
          <IconButton
            icon={RefreshCw}
            label="Try again"
            variant="plain"
            color="warning"
            onPress={document.synchronize}
          />
        )}
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          color="warning"
          onPress={document.dismissProblem}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
