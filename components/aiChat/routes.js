export const aiChatRoutes = [];
