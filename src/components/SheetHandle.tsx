import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../config/theme';
import { strings } from '../i18n';
import { IconButton } from './IconButton';
import { UiText } from './UiText';

export interface SheetHeading {
  title: string;
  /** The close button's is this with `-close`. */
  testID: string;
  /** Must unmount the sheet. */
  onClose: () => void;
}

/** The sheet library takes a handle's component, and gives it no props of ours. */
export const SheetHeadingContext = createContext<SheetHeading | null>(null);

/** A sheet's title row, which stays put while its content scrolls and can be dragged down. */
export function SheetHandle(): ReactElement | null {
  const heading = useContext(SheetHeadingContext);
  if (!heading) return null;
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <UiText role="heading" variant="button" fixed style={styles.title}>
          {heading.title}
        </UiText>
        <IconButton
          icon="close"
          label={strings.common.close}
          testID={`${heading.testID}-close`}
          onPress={heading.onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: space.xs + space.xxs, paddingStart: space.lg, paddingEnd: space.sm },
  grip: {
    width: space.xxxl,
    height: space.xs,
    alignSelf: 'center',
    marginEnd: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.desk,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
