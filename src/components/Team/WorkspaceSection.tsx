import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isAdminRole } from '../../domain/documents/member';
import { listActiveMembers } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { LeaveWorkspaceRow } from './LeaveWorkspaceRow';
import { Monogram } from './Monogram';
import { useDirectory } from './useDirectory';

export function WorkspaceSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const name = useAppStore((state) => state.workspace.name);
  const role = useAppStore((state) => state.member.role);
  const members = useAppStore((state) => state.tables.members.list());
  const { switcherItems, lastInvitedAt } = useDirectory();
  const openWorkspaces = () => navigation.navigate('Workspaces');

  return (
    <View>
      <SectionHeading title={t('workspaces.section')} />
      <ListRow
        leading={<Monogram name={name} variant="workspace" />}
        title={name}
        subtitle={t(switcherItems.length > 1 ? 'workspaces.switch' : 'workspaces.add')}
        maxLineCount={2}
        onPress={openWorkspaces}
      />
      {lastInvitedAt !== null && (
        <ListRow
          icon="mail-unread-outline"
          title={t('receivedInvitations.row')}
          onPress={openWorkspaces}
        />
      )}
      {isAdminRole(role) && (
        <ListRow
          icon="people-outline"
          title={t('team.row')}
          value={t('team.size', { count: listActiveMembers(members).length })}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      {role === 'owner' ? (
        <ListRow
          icon="create-outline"
          title={t('workspaces.rename')}
          onPress={() => navigation.navigate('RenameWorkspace', {})}
        />
      ) : (
        <LeaveWorkspaceRow />
      )}
    </View>
  );
}
