import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFrameStrip } from '../../hooks/useFrameStrip';
import { shiftOf, SLOT } from '../../utils/stripGeometry';
import { FrameThumbnail } from './FrameThumbnail';

export function FrameStrip(): ReactElement {
  const { frameIds, drag, gesture, viewProps, listRef, listProps } = useFrameStrip();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View {...viewProps} collapsable={false} style={styles.strip}>
        <FlatList
          {...listProps}
          ref={listRef}
          testID="timeline-strip"
          horizontal
          data={frameIds}
          extraData={drag}
          removeClippedSubviews={false}
          keyExtractor={(frameId) => frameId}
          getItemLayout={(_, index) => ({ index, length: SLOT, offset: SLOT * index })}
          initialNumToRender={20}
          windowSize={5}
          scrollEventThrottle={16}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <FrameThumbnail
              frameId={item}
              index={index}
              shift={drag ? shiftOf(index, drag.from, drag.to) : 0}
              lifted={index === drag?.from}
            />
          )}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: SLOT },
});
