/** Sockets with no server. A test calls the handlers of an entry in `openedSockets`. */
export function createFakeSocketService() {
  const openedSockets = [];
  return {
    openedSockets,
    openSocket(options) {
      const socket = { ...options, sentFrames: [], isClosed: false };
      openedSockets.push(socket);
      return {
        sendFrame: (frame) => socket.sentFrames.push(frame),
        close() {
          socket.isClosed = true;
        },
      };
    },
  };
}
