import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { strings } from '../../i18n';
import { toolsChanged } from '../../store/toolsSlice';
import { GoBackButton } from '../GoBackButton';
import { IconButton } from '../IconButton';
import type { EditorPanel } from './EditorSheets';
import { HistoryButtons } from './HistoryButtons';

interface TopBarProps {
  onOpen: (panel: EditorPanel) => void;
  /** Takes the room in the middle. */
  children: ReactNode;
}

export function TopBar({ onOpen, children }: TopBarProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const onionShown = useAppSelector(({ tools }) => tools.onionShown);
  return (
    <View style={styles.bar}>
      <GoBackButton testID="editor-back" />
      <HistoryButtons />
      <View style={styles.middle}>{children}</View>
      <View style={[styles.onion, onionShown && styles.onionShown]}>
        <IconButton
          icon="onion"
          label={strings.editor.onion.title}
          testID="editor-onion"
          selected={onionShown}
          onPress={() => dispatch(toolsChanged({ onionShown: !onionShown }))}
        />
        <IconButton
          icon="options-outline"
          label={strings.editor.onion.settings}
          testID="editor-onion-panel"
          onPress={() => onOpen('onion')}
        />
      </View>
      <IconButton
        icon="share-outline"
        label={strings.editor.export}
        testID="editor-export"
        onPress={() => navigation.navigate('Export')}
      />
      <IconButton
        icon="play"
        label={strings.editor.play}
        testID="editor-preview"
        prominent
        onPress={() => navigation.navigate('Preview')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  // One shape for the two buttons shows whose settings these are.
  onion: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.screen },
  onionShown: { backgroundColor: colors.primaryTint },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
