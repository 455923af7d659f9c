import { getLocalDate } from '@leeward/domain/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeSession, useSessions } from '../../stores/account/useSessions';
import { MutationSheet } from '../common/MutationSheet';
import { useFormatters } from '../common/useFormatters';
import { Banner, ListRow, ListSection, Skeleton } from '../ui';

/** The phones that are signed in to the account. Each other one can be signed out from here. */
export function SessionList() {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { data: sessions, isFetching, refetch } = useSessions();
  const revocation = useRevokeSession();
  const [selectedId, setSelectedId] = useState(null);

  if (!sessions && isFetching) return <Skeleton heights={[96]} />;
  if (!sessions) {
    const action = { label: t('common:retry'), onPress: () => refetch() };
    return <Banner icon="smartphone" message={t('sessions.unavailable')} action={action} />;
  }

  const selectedSession = sessions.find(({ id }) => id === selectedId);
  const getName = (session) => session?.deviceName ?? t('sessions.unnamed');
  const describeSession = ({ isCurrent, createdAt }) =>
    isCurrent
      ? t('sessions.current')
      : t('sessions.since', { date: formatDate(getLocalDate(createdAt)) });

  return (
    <>
      <ListSection title={t('sessions.title')}>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon="smartphone"
            title={getName(session)}
            subtitle={describeSession(session)}
            onPress={session.isCurrent ? undefined : () => setSelectedId(session.id)}
          />
        ))}
      </ListSection>
      <MutationSheet
        namespace="account"
        isOpen={Boolean(selectedSession)}
        mutation={revocation}
        title={t('sessions.revokeTitle', { name: getName(selectedSession) })}
        message={t('sessions.revokeMessage')}
        confirmLabel={t('sessions.revoke')}
        onConfirm={() => revocation.mutate(selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
