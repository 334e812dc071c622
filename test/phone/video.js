const { useEffect, useMemo } = require('react');

/** The players that exist now, for tests to look at. */
exports.players = new Set();

exports.VideoView = 'VideoView';

exports.setVideoCacheSizeAsync = async () => undefined;
exports.clearVideoCacheAsync = async () => undefined;
exports.getCurrentVideoCacheSize = () => 0;

exports.useVideoPlayer = function useVideoPlayer(source) {
  const player = useMemo(
    () => ({
      source,
      status: 'readyToPlay',
      playing: false,
      currentTime: 0,
      duration: 10,
      play() {
        this.playing = true;
      },
      pause() {
        this.playing = false;
      },
      addListener: () => ({ remove() {} }),
    }),
    [source],
  );
  useEffect(() => {
    exports.players.add(player);
    return () => exports.players.delete(player);
  }, [player]);
  return player;
};
