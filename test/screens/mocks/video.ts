jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    currentTime: 0,
    duration: 60,
    addListener: () => ({ remove() {} }),
    pause() {},
    seekBy: jest.fn(),
  };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});
