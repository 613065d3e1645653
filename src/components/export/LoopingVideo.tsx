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
    // A browser starts only a muted video by itself, and iOS would stop the user's music.
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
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
