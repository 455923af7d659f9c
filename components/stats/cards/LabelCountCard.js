import { findLeadingLabels } from '@leeward/domain/labelCounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { useOptionLabel } from '../../common/useOptionLabel';
import { Button, DRAWINGS } from '../../ui';
import { BarList } from '../charts/BarList';
import { FindingCard } from './FindingCard';

const PAGE_ROW_COUNT = 5;
const EMPTY_DRAWINGS = { triggers: DRAWINGS.cloud, bodySignals: DRAWINGS.pulse };

function getFindingName(leaderCount) {
  if (leaderCount === 0) return 'tooFew';
  return leaderCount === 1 ? 'leader' : 'tie';
}

/** `kind` is "triggers" or "bodySignals". */
export function LabelCountCard({ kind, labelCounts }) {
  const { t } = useTranslation('stats');
  const { formatNumber } = useFormatters();
  const getOptionLabel = useOptionLabel();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  if (labelCounts.length === 0) {
    return (
      <FindingCard
        topic={t(`${kind}.topic`)}
        finding={t(`${kind}.empty`)}
        detail={t(`${kind}.hint`)}
        drawing={EMPTY_DRAWINGS[kind]}
      />
    );
  }

  const leadingLabels = findLeadingLabels(labelCounts);
  const finding = t(`${kind}.${getFindingName(leadingLabels.length)}`, {
    label: getOptionLabel(kind, labelCounts[0].label),
    leaderCount: leadingLabels.length,
  });
  const rows = labelCounts.slice(0, rowCount).map(({ label, count }) => ({
    label: getOptionLabel(kind, label),
    valueText: t(`${kind}.count`, { count, number: formatNumber(count) }),
    ratio: count / labelCounts[0].count,
    color: leadingLabels.includes(label) ? 'accent' : 'primary',
  }));
  return (
    <FindingCard topic={t(`${kind}.topic`)} finding={finding}>
      <BarList rows={rows} />
      {labelCounts.length > rowCount && (
        <Button
          label={t(`${kind}.showMore`)}
          variant="plain"
          trailingIcon="chevron-down"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </FindingCard>
  );
}
