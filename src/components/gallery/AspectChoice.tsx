import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAPER_SIZES } from '../../config/limits';
import { colors, radii, space } from '../../config/theme';
import { strings } from '../../i18n';
import type { Aspect } from '../../types/project';
import { Tappable } from '../Tappable';
import { UiText } from '../UiText';

const MODEL_SCALE = 1 / 30;
const EDGE = 2;

interface AspectChoiceProps {
  aspect: Aspect;
  selected: boolean;
  onPress: () => void;
}

/** A paper shape, drawn small so that it needs no reading. */
export function AspectChoice({ aspect, selected, onPress }: AspectChoiceProps): ReactElement {
  const { width, height } = PAPER_SIZES[aspect];
  const name = strings.gallery.aspects[aspect];
  const size = strings.gallery.paperSize(width, height);
  const model = { width: width * MODEL_SCALE, height: height * MODEL_SCALE };
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={`${name}, ${size}`}
      testID={`new-project-${aspect}`}
      onPress={onPress}
      style={[styles.choice, selected && styles.selected]}
    >
      <View style={styles.stand}>
        <View style={[styles.paper, selected && styles.selectedPaper, model]} />
      </View>
      <UiText variant="smallStrong" color={selected ? 'primary' : 'text'} fixed>
        {name}
      </UiText>
      <UiText variant="label" color="textSecondary" fixed>
        {size}
      </UiText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radii.card,
    borderWidth: EDGE,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  stand: {
    height: PAPER_SIZES.portrait.height * MODEL_SCALE,
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  paper: {
    borderRadius: space.xs,
    borderWidth: EDGE,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedPaper: { borderColor: colors.primary },
});
