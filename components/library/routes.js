// `getId` gives each item its own screen, so Back returns from a related item to the one before it.
export const libraryRoutes = [
  { name: 'Library', getComponent: () => require('./LibraryScreen').LibraryScreen },
  { name: 'Bookmarks', getComponent: () => require('./BookmarksScreen').BookmarksScreen },
  {
    name: 'Article',
    getId: ({ params }) => params.articleId,
    getComponent: () => require('./ArticleScreen').ArticleScreen,
  },
  {
    name: 'LibraryExercise',
    getId: ({ params }) => params.exerciseId,
    getComponent: () => require('./ExerciseScreen').ExerciseScreen,
  },
];
