import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface LoopingVideoProps {
  uri: string;
  style: StyleProp<ViewStyle>;
}

export function LoopingVideo({ uri, style }: LoopingVideoProps): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    // Muted, it leaves the user's music playing, and a browser lets it start by itself.
    created.muted = true;
  });
  // The web's player has no video to play until its view is mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="contain"
      style={style}
    />
  );
}
