export function createFakeMailer() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}
