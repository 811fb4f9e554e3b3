import { translator } from '../../locales/translator';
import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { InviteMemberSheet } from '../screens/InviteMemberSheet';
import { NewWorkspaceSheet } from '../screens/NewWorkspaceSheet';
import { ProjectMembersSheet } from '../screens/ProjectMembersSheet';
import { RenameWorkspaceSheet } from '../screens/RenameWorkspaceSheet';
import { TeamMemberScreen } from '../screens/TeamMemberScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { WorkspacesScreen } from '../screens/WorkspacesScreen';

export const teamScreens = (
  <>
    <RootStack.Screen
      name="Workspaces"
      component={WorkspacesScreen}
      options={{ title: translator.t('workspaces.title') }}
    />
    <RootStack.Screen
      name="Team"
      component={TeamScreen}
      options={{ title: translator.t('team.title') }}
    />
    <RootStack.Screen
      name="TeamMember"
      component={TeamMemberScreen}
      options={{ title: translator.t('teamMember.title') }}
    />
    <RootStack.Screen name="NewWorkspace" component={NewWorkspaceSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen
      name="RenameWorkspace"
      component={RenameWorkspaceSheet}
      options={SHEET_OPTIONS}
    />
    <RootStack.Screen name="InviteMember" component={InviteMemberSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen
      name="ProjectMembers"
      component={ProjectMembersSheet}
      options={SHEET_OPTIONS}
    />
  </>
);
