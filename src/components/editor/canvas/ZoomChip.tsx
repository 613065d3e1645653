import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, shadows, sizes, space } from '../../../config/theme';
import { strings } from '../../../i18n';
import type { Size, Viewport } from '../../../types/geometry';
import { Icon } from '../../Icon';
import { Tappable } from '../../Tappable';
import { UiText } from '../../UiText';

interface ZoomChipProps {
  paper: Size;
  viewport: SharedValue<Viewport>;
  onPress: () => void;
}

/** Shows the zoom, and fits the paper when tapped. It is away while the paper is fitted. */
export function ZoomChip({ paper, viewport, onPress }: ZoomChipProps): ReactElement | null {
  const [shownZoom, setShownZoom] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const { zoom, center } = viewport.get();
      const offCenter = Math.hypot(center.x - paper.width / 2, center.y - paper.height / 2);
      return zoom === 1 && offCenter < 1 ? null : Math.round(zoom * 10) / 10;
    },
    (zoom, before) => {
      if (zoom !== before) scheduleOnRN(setShownZoom, zoom);
    },
  );
  if (shownZoom === null) return null;
  return (
    <Tappable
      testID="editor-zoom-reset"
      label={strings.paper.fit(shownZoom)}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name="scan-outline" size={sizes.iconSmall} color="primary" />
      <UiText variant="smallStrong" fixed>
        {strings.paper.zoom(shownZoom)}
      </UiText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
});
