// The layout of an editor: a docked bar with close and save, above a scrolling form.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Editor } from '@/hooks/useEditor';
import { readableWidth, spacing } from '@/ui/tokens';

import { EditorBar, type EditorBarProps } from './EditorBar';
import { NoticeBanner } from './NoticeBanner';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface EditorScreenProps extends Pick<EditorBarProps, 'title' | 'subtitle' | 'saveLabel'> {
  editor: Editor;
  /** Calls `editor.finish` on success. An error that it throws is shown beneath the bar. */
  onSave: () => unknown;
  /** Explains, beneath the bar, why Save is disabled. */
  blockingNotice?: ReactElement | null;
  /** Pass false when the content fills the screen, such as a map. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function EditorScreen({
  editor,
  onSave,
  blockingNotice,
  isScrollable = true,
  children,
  ...barProps
}: EditorScreenProps): ReactElement {
  const navigation = useNavigation();
  const { errorMessage } = editor;
  const notice =
    blockingNotice ?? (errorMessage && <NoticeBanner tone="error" message={errorMessage} />);

  return (
    <Screen statusBarColor="surface">
      <EditorBar
        {...barProps}
        isSaving={editor.isPending}
        isSaveDisabled={Boolean(blockingNotice)}
        onClose={navigation.goBack}
        onSave={() => void editor.run(onSave)}
      />
      {notice ? <View style={styles.notice}>{notice}</View> : null}
      {isScrollable ? (
        <ScreenScrollView contentStyle={styles.form}>{children}</ScreenScrollView>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...readableWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  form: { paddingTop: spacing.md },
});
