import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../config/theme';
import { strings } from '../../i18n';
import { ActionButton } from '../ActionButton';

interface GalleryBarProps {
  /** For the empty gallery, whose own buttons should stand out. */
  quiet: boolean;
  onNew: () => void;
  onTemplates: () => void;
}

export function GalleryBar({ quiet, onNew, onTemplates }: GalleryBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <ActionButton
        label={strings.gallery.templates}
        icon="sparkles"
        kind={quiet ? 'plain' : 'secondary'}
        compact={quiet}
        testID="gallery-templates"
        onPress={onTemplates}
        style={styles.button}
      />
      <ActionButton
        label={strings.gallery.newProject}
        icon="add"
        kind={quiet ? 'plain' : 'primary'}
        compact={quiet}
        testID="gallery-new"
        onPress={onNew}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.sheet,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
  },
  button: { flexGrow: 1 },
});
