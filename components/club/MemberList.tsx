import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Member } from '@/core/contracts/club';
import { searchFor } from '@/core/search';
import { getPermittedData, useRefetchOnFocus } from '@/lib/hooks/queries';
import { useMembers } from '@/lib/hooks/useClub';
import { COLUMN } from '../shell/Page';
import { Avatar } from '../ui/avatar';
import { Loaded } from '../ui/loaded';
import { Row } from '../ui/row';
import { SearchBox } from '../ui/search-box';
import { Heading, Text } from '../ui/text';

interface Props {
  /** What scrolls above the list. */
  children: ReactNode;
  describe(member: Member): { detail: string; trailing?: ReactElement };
  onOpen(member: Member): void;
}

export function MemberList({ children, describe, onOpen }: Props) {
  const query = useMembers();
  useRefetchOnFocus(query.refetch);
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  return (
    <FlatList
      data={getPermittedData(query)?.filter(({ name }) => isFound(name))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Row
          leading={<Avatar picture={item.photo_path} fallback={item.name} />}
          title={item.name}
          {...describe(item)}
          onPress={() => onOpen(item)}
        />
      )}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={COLUMN}
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          {children}
          <Heading className="-mb-1 mt-2">Members{query.data && ` (${query.data.length})`}</Heading>
          <SearchBox label="Search members" value={search} onChange={setSearch} />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query}>
          {() => (
            <Text tone="subtle" className="py-6 text-center">
              Nobody has that name.
            </Text>
          )}
        </Loaded>
      }
    />
  );
}
