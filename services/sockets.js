export function createSocketService() {
  return {
    /**
     * Opens a WebSocket that carries JSON frames. `onClose({ code, reason })` also follows a failed
     * attempt. No handler is called after `close()`.
     */
    openSocket({ url, onOpen, onFrame, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onFrame(JSON.parse(data));
      socket.onclose = ({ code, reason }) => onClose({ code, reason });

      return {
        sendFrame: (frame) => socket.send(JSON.stringify(frame)),
        close() {
          Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
          socket.close();
        },
      };
    },
  };
}
