import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '@/components/Card/CountCard';
import { WrapRow } from '@/components/Layout/WrapRow';
import type { ColorName } from '@/constants/theme';
import type { ImportOutcome } from '@/domain/imports/protocol';

export type PreviewGroup = ImportOutcome | 'problems';

const CARD_ROWS: readonly (readonly PreviewGroup[])[] = [
  ['created', 'updated'],
  ['unchanged', 'problems'],
];

const GROUP_COLORS: Record<PreviewGroup, ColorName> = {
  created: 'success',
  updated: 'warning',
  unchanged: 'ink',
  problems: 'error',
};

type GroupCardsProps = {
  readonly rowsByGroup: ReadonlyMap<PreviewGroup, readonly unknown[]>;
  readonly value: PreviewGroup;
  readonly onChange: (group: PreviewGroup) => void;
};

export function GroupCards({ rowsByGroup, value, onChange }: GroupCardsProps): ReactElement[] {
  const { t } = useTranslation('office');
  return CARD_ROWS.map((groups) => (
    <WrapRow key={groups.join()}>
      {groups.map((group) => (
        <CountCard
          key={group}
          columnCount={2}
          label={t(`import.group.${group}`)}
          count={rowsByGroup.get(group)?.length ?? 0}
          color={GROUP_COLORS[group]}
          isSelected={group === value}
          onPress={() => onChange(group)}
        />
      ))}
    </WrapRow>
  ));
}
