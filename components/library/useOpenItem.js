import { useNavigation } from '@react-navigation/native';

/** Returns `openItem(item)`, which shows an article or the introduction of an exercise. */
export function useOpenItem() {
  const navigation = useNavigation();
  return function openItem({ id, kind }) {
    if (kind === 'article') navigation.navigate('Article', { articleId: id });
    else navigation.navigate('LibraryExercise', { exerciseId: id });
  };
}
