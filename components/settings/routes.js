export const settingsRoutes = [
  {
    name: 'FocusSettings',
    getComponent: () => require('./FocusSettingsScreen').FocusSettingsScreen,
  },
  { name: 'AnswerEditor', getComponent: () => require('./AnswerEditorScreen').AnswerEditorScreen },
  {
    name: 'QuitPlanEditor',
    getComponent: () => require('./QuitPlanEditorScreen').QuitPlanEditorScreen,
  },
  { name: 'AiSettings', getComponent: () => require('./AiSettingsScreen').AiSettingsScreen },
  {
    name: 'BreathingSettings',
    getComponent: () => require('./BreathingSettingsScreen').BreathingSettingsScreen,
  },
  {
    name: 'AppearanceSettings',
    getComponent: () => require('./AppearanceSettingsScreen').AppearanceSettingsScreen,
  },
  {
    name: 'PrivacySettings',
    getComponent: () => require('./PrivacySettingsScreen').PrivacySettingsScreen,
  },
  { name: 'About', getComponent: () => require('./AboutScreen').AboutScreen },
  { name: 'Legal', isPublic: true, getComponent: () => require('./LegalScreen').LegalScreen },
];
