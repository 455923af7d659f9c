import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createVideoService } from '../../services/video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const { PlayerView } = createVideoService();

function renderPlayer({ isPlaying = true, status = 'readyToPlay' } = {}) {
  const listeners = {};
  const player = {
    status,
    currentTime: 20,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: jest.fn() };
    },
  };
  useVideoPlayer.mockImplementation((uri, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
  const handlers = {
    onProgress: jest.fn(),
    onPause: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<PlayerView uri="file:///why/a.mov" isPlaying={isPlaying} {...handlers} />);
  return { player, listeners, ...handlers };
}

describe('PlayerView', () => {
  it.each([
    ['play', true],
    ['pause', false],
  ])('calls %s when isPlaying is %s', (methodName, isPlaying) => {
    expect(renderPlayer({ isPlaying }).player[methodName]).toHaveBeenCalledTimes(1);
  });

  it('disables playback on an external screen', () => {
    expect(renderPlayer().player.allowsExternalPlayback).toBe(false);
  });

  it('reports the position', () => {
    const { listeners, onProgress } = renderPlayer();

    listeners.timeUpdate({ currentTime: 4.5 });

    expect(onProgress).toHaveBeenCalledWith(4.5);
  });

  it('rewinds at the end', () => {
    const { player, listeners } = renderPlayer();

    listeners.playToEnd();

    expect(player.currentTime).toBe(0);
  });

  it.each([
    [1, 'readyToPlay'],
    [0, 'loading'],
  ])('calls onPause %d times when playback stops with status %s', (callCount, status) => {
    const { listeners, onPause } = renderPlayer({ status });

    listeners.playingChange({ isPlaying: false });

    expect(onPause).toHaveBeenCalledTimes(callCount);
  });

  it('reports a file that cannot be decoded', () => {
    const { listeners, onError } = renderPlayer();

    listeners.statusChange({ status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
