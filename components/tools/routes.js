export const toolsRoutes = [
  { name: 'Tools', getComponent: () => require('./ToolsScreen').ToolsScreen },
  { name: 'UrgePlans', getComponent: () => require('./UrgePlansScreen').UrgePlansScreen },
  {
    name: 'UrgePlanEditor',
    getComponent: () => require('./UrgePlanEditorScreen').UrgePlanEditorScreen,
  },
  {
    name: 'ThoughtRecords',
    getComponent: () => require('./ThoughtRecordsScreen').ThoughtRecordsScreen,
  },
  {
    name: 'ThoughtRecordEditor',
    getComponent: () => require('./ThoughtRecordEditorScreen').ThoughtRecordEditorScreen,
  },
  {
    name: 'UrgeProjections',
    getComponent: () => require('./UrgeProjectionsScreen').UrgeProjectionsScreen,
  },
  {
    name: 'UrgeProjectionEditor',
    getComponent: () => require('./UrgeProjectionEditorScreen').UrgeProjectionEditorScreen,
  },
  {
    name: 'BreathingPatterns',
    getComponent: () => require('./BreathingPatternsScreen').BreathingPatternsScreen,
  },
  {
    name: 'BreathingPatternEditor',
    getComponent: () => require('./BreathingPatternEditorScreen').BreathingPatternEditorScreen,
  },
  {
    name: 'BreathingPractice',
    getComponent: () => require('./BreathingPracticeScreen').BreathingPracticeScreen,
    options: { animation: 'fade' },
  },
];
