import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { usePreviewControls } from '../../hooks/usePreviewControls';
import type { Size } from '../../types/geometry';
import type { Project } from '../../types/project';
import { PlaybackBar } from './PlaybackBar';
import { ProjectedPaper } from './ProjectedPaper';

interface PlayerProps {
  project: Project;
}

export function Player({ project }: PlayerProps): ReactElement {
  const controls = usePreviewControls(project);
  const [area, setArea] = useState<Size | null>(null);
  return (
    <>
      <View
        testID="preview-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        {area && <ProjectedPaper project={project} area={area} showing={controls.showing} />}
      </View>
      <PlaybackBar playMode={project.playMode} controls={controls} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: colors.desk },
});
