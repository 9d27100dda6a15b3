import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { ListRow } from '@/components/List/ListRow';
import { RowList } from '@/components/List/RowList';
import { SearchField } from '@/components/List/SearchField';
import { EmptyState } from '@/components/State/EmptyState';
import { LoadingState } from '@/components/State/LoadingState';
import { Avatar } from '@/components/Status/Avatar';
import { StatusPill } from '@/components/Status/StatusPill';
import { useUsers } from '@/hooks/useUsers';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'labels']);
  const router = useRouter();
  const users = useUsers();
  const [searchText, setSearchText] = useState('');
  const matchingUsers = users.filter(({ name, email }) =>
    `${name} ${email ?? ''}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Screen
      title={t('people.title')}
      footer={
        <Button
          icon="person-add"
          label={t('invite.title')}
          onPress={() => router.navigate('/admin/people/invite')}
        />
      }
    >
      <ListControls>
        <SearchField label={t('people.search')} value={searchText} onChange={setSearchText} />
      </ListControls>
      <RowList
        data={matchingUsers}
        keyExtractor={({ id }) => id}
        renderItem={({ item: user }) => (
          <ListRow
            title={user.name}
            subtitle={[t(`labels:role.${user.role}`), user.email].filter(Boolean).join(' · ')}
            leading={<Avatar name={user.name} />}
            onPress={() => router.navigate(`/admin/people/${user.id}`)}
          >
            {!user.authorized && (
              <StatusPill fill="red" icon="ban" label={t('people.notAuthorized')} />
            )}
          </ListRow>
        )}
        ListEmptyComponent={
          users.length === 0 ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="search"
              title={t('people.noMatchTitle')}
              message={t('people.noMatchMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
