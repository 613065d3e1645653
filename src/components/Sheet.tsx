import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, space } from '../config/theme';
import { useBackButton } from '../hooks/useBackButton';
import { strings } from '../i18n';
import { IconButton } from './IconButton';
import { UiText } from './UiText';

const SLIDE = { duration: 180 };

interface SheetProps {
  title: string;
  /** The close button's is this with `-close`. */
  testID: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Mount it to open it, in a ScreenFrame's `overlay`. */
export function Sheet({ title, testID, onClose, children }: SheetProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  const margin = Math.max(0, (window.width - sizes.sheet) / 2);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden focusable={false} style={styles.scrim} onPress={onClose} />
      <BottomSheet
        accessible={false}
        animationConfigs={SLIDE}
        topInset={insets.top}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        containerStyle={{ marginHorizontal: margin }}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.grip}
      >
        <BottomSheetScrollView
          testID={testID}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.header}>
            <UiText role="heading" variant="heading" style={styles.title}>
              {title}
            </UiText>
            <IconButton
              icon="close"
              label={strings.common.close}
              testID={`${testID}-close`}
              onPress={onClose}
            />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.card, ...shadows.raised },
  grip: { backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
