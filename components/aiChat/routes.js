export const aiChatRoutes = [
  {
    name: 'AiConversations',
    getComponent: () => require('./ConversationsScreen').ConversationsScreen,
  },
];
