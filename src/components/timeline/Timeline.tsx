import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { useFrameActions } from '../../hooks/useFrameActions';
import { strings } from '../../i18n';
import { IconButton } from '../IconButton';
import { FrameControls } from './FrameControls';
import { FrameStrip } from './FrameStrip';

interface TimelineProps {
  onHold: () => void;
}

export function Timeline({ onHold }: TimelineProps): ReactElement {
  const { wide } = useEditorLayout();
  const actions = useFrameActions();
  return (
    <View style={[styles.timeline, wide && styles.oneRow]}>
      <View style={[styles.strip, wide && styles.grow]}>
        <FrameStrip />
        <IconButton
          icon="add"
          label={strings.timeline.add}
          testID="timeline-add"
          prominent
          onPress={actions.add}
          style={styles.add}
        />
      </View>
      <FrameControls actions={actions} onHold={onHold} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'column-reverse',
    gap: space.xxs,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.screen,
  },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  strip: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  add: { aspectRatio: 1, margin: space.xxs },
});
