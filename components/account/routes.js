export const accountRoutes = [
  { name: 'SignIn', getComponent: () => require('./SignInScreen').SignInScreen },
  { name: 'Account', getComponent: () => require('./AccountScreen').AccountScreen },
  { name: 'ExportData', getComponent: () => require('./ExportDataScreen').ExportDataScreen },
  { name: 'DeleteData', getComponent: () => require('./DeleteDataScreen').DeleteDataScreen },
];
