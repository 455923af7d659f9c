export const remindersRoutes = [
  { name: 'Reminders', getComponent: () => require('./RemindersScreen').RemindersScreen },
  {
    name: 'ReminderEditor',
    getComponent: () => require('./ReminderEditorScreen').ReminderEditorScreen,
  },
  { name: 'ReminderNote', getComponent: () => require('./ReminderNoteScreen').ReminderNoteScreen },
];
