import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../i18n';
import { Tappable } from '../../Tappable';
import { UiText } from '../../UiText';
import { ColorDot } from '../ColorDot';

interface SwatchGroupProps {
  id: string;
  name?: string;
  colors: string[];
  chosen: string;
  onChoose: (color: string) => void;
}

export function SwatchGroup({
  id,
  name,
  colors,
  chosen,
  onChoose,
}: SwatchGroupProps): ReactElement {
  return (
    <View>
      {name !== undefined && <UiText variant="smallStrong">{name}</UiText>}
      <View role="radiogroup" aria-label={name} style={styles.swatches}>
        {colors.map((color, index) => (
          <Tappable
            key={color}
            role="radio"
            aria-checked={color === chosen}
            label={strings.brushPanel.swatch(color)}
            testID={`brush-color-${id}-${index}`}
            onPress={() => onChoose(color)}
            style={styles.swatch}
          >
            <ColorDot color={color} ringed={color === chosen} />
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { width: '16.6%' },
});
