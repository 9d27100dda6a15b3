import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { ListRow } from '@/components/List/ListRow';
import { SearchField } from '@/components/List/SearchField';
import { Sheet } from '@/components/Overlay/Sheet';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { Avatar } from '@/components/Status/Avatar';
import type { User } from '@/domain/records/user';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listAssignees } from '@/services/queries/assignees';

type AssigneePickerSheetProps = {
  readonly onSelect: (user: User) => void;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
};

function AssigneeOptions({ onSelect }: Pick<AssigneePickerSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation(['jobs', 'labels']);
  const [search, setSearch] = useState('');
  const query = useLocalQuery({
    key: ['assignees', search],
    entities: ['user'],
    query: (db) => listAssignees(db, search),
    keepPrevious: true,
  });
  return (
    <>
      <SearchField label={t('assigneePicker.search')} value={search} onChange={setSearch} />
      <QueryView query={query}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={t('assigneePicker.noMatchTitle')}
              message={t('assigneePicker.noMatchMessage')}
            />
          ) : (
            <RowGroup>
              {users.map((user) => (
                <ListRow
                  key={user.id}
                  leading={<Avatar name={user.name} />}
                  title={user.name}
                  subtitle={t(`labels:role.${user.role}`)}
                  onPress={() => onSelect(user)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}

export function AssigneePickerSheet({ onSelect, onClose }: AssigneePickerSheetProps): ReactElement {
  const { t } = useTranslation('jobs');

  function selectUser(user: User): void {
    onSelect(user);
    onClose();
  }

  return (
    <Sheet isFullHeight title={t('assigneePicker.title')} onClose={onClose}>
      <AssigneeOptions onSelect={selectUser} />
    </Sheet>
  );
}
