export const widgetsRoutes = [
  { name: 'Widgets', getComponent: () => require('./WidgetsScreen').WidgetsScreen },
];
