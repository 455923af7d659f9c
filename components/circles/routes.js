export const circlesRoutes = [
  {
    name: 'CreateCircle',
    getComponent: () => require('./invitations/CreateCircleScreen').CreateCircleScreen,
  },
  {
    name: 'JoinCircle',
    getComponent: () => require('./invitations/JoinCircleScreen').JoinCircleScreen,
  },
  {
    name: 'CircleInvitation',
    getComponent: () => require('./invitations/InvitationScreen').InvitationScreen,
  },
  { name: 'CircleRules', getComponent: () => require('./RulesScreen').RulesScreen },
  { name: 'CircleChat', getComponent: () => require('./chat/CircleChatScreen').CircleChatScreen },
  {
    name: 'CircleDetails',
    getComponent: () => require('./details/CircleDetailsScreen').CircleDetailsScreen,
  },
  {
    name: 'ShareProgress',
    getComponent: () => require('./progress/ShareProgressScreen').ShareProgressScreen,
  },
];
