import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { Banner, Icon, ListRow, ListSection } from '../ui';

function SourceRow({ source: { title, credit, url } }) {
  const { t } = useTranslation('library');
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function openSource() {
    const isOpened = await links.openUrl(url);
    setHasFailed(!isOpened);
  }

  if (!url) return <ListRow title={title} subtitle={credit} />;
  return (
    <>
      <ListRow
        role="link"
        title={title}
        subtitle={credit}
        trailing={<Icon name="external-link" size={18} color="textSecondary" />}
        onPress={openSource}
      />
      {hasFailed && <Banner message={t('sources.cannotOpen', { url })} />}
    </>
  );
}

export function SourceList({ sources }) {
  const { t } = useTranslation('library');
  if (sources.length === 0) return null;
  return (
    <ListSection title={t('sources.title')}>
      {sources.map((source) => (
        <SourceRow key={source.title} source={source} />
      ))}
    </ListSection>
  );
}
