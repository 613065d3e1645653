import { Image } from 'expo-image';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { timingOf } from '../../animation/frames';
import { colors, radii, shadows, sizes, space } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFrameThumbnail } from '../../hooks/useFrameThumbnail';
import { strings } from '../../i18n';
import { frameMoved, frameSelected } from '../../store/projectSlice';
import { SLOT } from '../../utils/stripGeometry';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { UiText } from '../UiText';

const MOVES = [
  { name: 'earlier', label: strings.timeline.moveEarlier },
  { name: 'later', label: strings.timeline.moveLater },
];

interface FrameThumbnailProps {
  frameId: string;
  index: number;
  /** Slots that it stands aside during a drag. */
  shift: number;
  lifted: boolean;
}

export const FrameThumbnail = memo(function FrameThumbnail({
  frameId,
  index,
  shift,
  lifted,
}: FrameThumbnailProps): ReactElement {
  const dispatch = useAppDispatch();
  const uri = useFrameThumbnail(frameId);
  const { current, hold, wiggle } = useAppSelector(
    ({ project }) => ({
      current: project.currentFrameId === frameId,
      ...timingOf(project.project ?? { frameTiming: {} }, frameId),
    }),
    shallowEqual,
  );
  return (
    <Tappable
      testID="timeline-frame"
      label={strings.timeline.frame(index + 1, hold)}
      aria-selected={current}
      accessibilityActions={MOVES}
      onAccessibilityAction={({ nativeEvent }) => {
        const to = nativeEvent.actionName === 'earlier' ? Math.max(0, index - 1) : index + 1;
        dispatch(frameMoved({ from: index, to }));
      }}
      onPress={() => dispatch(frameSelected(frameId))}
      style={[styles.slot, { transform: [{ translateX: shift * SLOT }] }]}
    >
      <View style={[styles.card, current && styles.current, lifted && styles.lifted]}>
        <Image source={uri} contentFit="contain" style={styles.picture} />
        <UiText variant="label" color="textSecondary" fixed style={[styles.badge, styles.number]}>
          {index + 1 + shift}
        </UiText>
        {hold > 1 && (
          <UiText variant="label" color="onPrimary" fixed style={[styles.badge, styles.hold]}>
            {strings.timeline.holdBadge(hold)}
          </UiText>
        )}
        {wiggle && (
          <View testID="timeline-wiggle-badge" style={[styles.badge, styles.wiggle]}>
            <Icon name="wiggle" size={sizes.iconTiny} color="primary" />
          </View>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  slot: { width: SLOT, height: SLOT, padding: space.xxs },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: space.xxs,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  current: { borderColor: colors.primary },
  lifted: { borderColor: colors.highlight, ...shadows.raised },
  picture: { flex: 1 },
  badge: { position: 'absolute', paddingHorizontal: space.xxs, backgroundColor: colors.card },
  number: { bottom: 0, start: 0, borderTopEndRadius: space.xs },
  hold: { top: 0, end: 0, borderBottomStartRadius: space.xs, backgroundColor: colors.primary },
  wiggle: { bottom: 0, end: 0, paddingVertical: space.xxs },
});
