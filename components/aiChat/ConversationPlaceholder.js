import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryFailure } from '../common/QueryFailure';
import { Button, DRAWINGS, EmptyState, Skeleton, SPACING } from '../ui';
import { ConversationStarters } from './ConversationStarters';

function PlaceholderContent({ companion: { query, status, sendOrDraftMessage }, ...starterProps }) {
  const { t } = useTranslation('aiChat');
  const navigation = useNavigation();

  if (query.isLoading) return <Skeleton heights={[48, 120, 48, 96]} />;
  if (query.isLoadingError) return <QueryFailure title={t('loadFailed')} query={query} />;
  if (!status.isAvailable) {
    return (
      <EmptyState
        drawing={DRAWINGS.moon}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      >
        <Button
          label={t('common:supportServices')}
          variant="secondary"
          onPress={() => navigation.navigate('SupportServices')}
        />
      </EmptyState>
    );
  }
  return <ConversationStarters onSend={sendOrDraftMessage} {...starterProps} />;
}

/** Fills the chat while it has no messages to show. */
export function ConversationPlaceholder(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.screen },
});
