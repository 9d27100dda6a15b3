import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { EmptyState } from '@/components/State/EmptyState';
import { createStyles } from '@/hooks/theme/createStyles';

/** A full-screen message that needs no session. */
export function ErrorPage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
