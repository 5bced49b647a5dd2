import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { findConnection } from '../../sync/repository/connectionRepository';

/** Opens Join when a device that is not onboarded is already paired: its first download was interrupted. */
export function useResumeJoin(): void {
  const navigation = useNavigation();
  const { data: role } = useDatabaseQuery(
    ['pairedRole'],
    async (db) => (await findConnection(db))?.role ?? null,
  );
  useEffect(() => {
    if (role) navigation.navigate('Join', { role });
  }, [navigation, role]);
}
