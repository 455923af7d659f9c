export const supportServicesRoutes = [
  {
    name: 'SupportServices',
    isPublic: true,
    getComponent: () => require('./SupportServicesScreen').SupportServicesScreen,
  },
  { name: 'Country', isPublic: true, getComponent: () => require('./CountryScreen').CountryScreen },
  { name: 'Helplines', getComponent: () => require('./HelplinesScreen').HelplinesScreen },
];
