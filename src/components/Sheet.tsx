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
  /** Keeps to half the screen and has no scrim, so that the paper can be seen and drawn on. */
  besidePaper?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Mount it to open it, in a ScreenFrame's `overlay`. */
export function Sheet({ title, testID, onClose, besidePaper, children }: SheetProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  const sideways = window.width > window.height;
  const width = besidePaper && sideways ? Math.min(sizes.dialog, window.width * 0.56) : sizes.sheet;
  const spare = Math.max(0, window.width - width);
  const marginStart = besidePaper && sideways ? insets.left : spare / 2;
  const tallest = besidePaper && !sideways ? window.height * 0.52 : undefined;

  return (
    <View aria-modal={!besidePaper} style={styles.layer}>
      {!besidePaper && (
        <Pressable aria-hidden focusable={false} style={styles.scrim} onPress={onClose} />
      )}
      <BottomSheet
        accessible={false}
        animationConfigs={SLIDE}
        topInset={insets.top}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        maxDynamicContentSize={tallest}
        containerStyle={{ marginStart, marginEnd: spare - marginStart }}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.grip}
      >
        <BottomSheetScrollView
          testID={testID}
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {/* A phone moves a sticky header's own style to its wrapper, so the row is inside. */}
          <View>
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
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.card, ...shadows.raised },
  grip: { backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  title: { flex: 1 },
});
