import { useTranslation } from 'react-i18next';

import { CHANGE_MEMBER_ROLE, LEAVE_WORKSPACE, REMOVE_MEMBER } from '../../domain/callables/teams';
import type { Member } from '../../domain/documents/member';
import { ASSIGNABLE_ROLES, type AssignableRole } from '../../domain/teams/invitations';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useConfirm, useOptionPicker } from '../../hooks/useChoice';
import { useRequireFeature } from '../../hooks/useFeature';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { usePrepareToClose } from './usePrepareToClose';
import { useServerRequest, type RequestResult } from './useServerRequest';

/** The membership changes, each with its confirmation. The server applies them. */
export function useMemberActions() {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const store = useAppStoreApi();
  const sendRequest = useServerRequest();
  const confirm = useConfirm();
  const pickOption = useOptionPicker();
  const requireFeature = useRequireFeature();
  const prepareToClose = usePrepareToClose();
  const showToast = useToast();

  /** Stores the changed member ahead of its snapshot, or shows the failure. */
  function applyResult(result: RequestResult<Member>, successMessage?: string): boolean {
    if (result.status === 'failed') {
      showToast({ message: result.message, isWarning: true });
      return false;
    }
    if (successMessage) showToast({ message: successMessage });
    const { tables, putDocuments } = store.getState();
    if (result.data.updated_at > (tables.members.get(result.data.id)?.updated_at ?? Infinity))
      void putDocuments([{ collection: 'members', document: result.data }]);
    return true;
  }

  async function confirmRole(member: Member, role: AssignableRole): Promise<boolean> {
    if (role === 'admin') return requireFeature('members');
    if (member.user_id !== store.getState().user.id) return true;
    return confirm({
      title: t('teamMember.demoteSelfTitle'),
      message: t('teamMember.demoteSelfMessage'),
      confirmLabel: t('teamMember.demoteSelf'),
      isDestructive: true,
    });
  }

  async function changeRole(member: Member): Promise<void> {
    const role = await pickOption({
      title: t('teamMember.role'),
      options: ASSIGNABLE_ROLES.map((value) => ({
        value,
        label: t(`roles.names.${value}`),
        description: t(`roles.descriptions.${value}`),
      })),
      selectedValue: ASSIGNABLE_ROLES.find((value) => value === member.role),
    });
    if (!role || role === member.role || !(await confirmRole(member, role))) return;
    const request = { workspaceId: member.workspace_id, userId: member.user_id, role };
    applyResult(
      await sendRequest(CHANGE_MEMBER_ROLE, request),
      t('teamMember.roleChanged', { role: t(`roles.names.${role}`) }),
    );
  }

  /** Resolves to whether `member` was removed. */
  async function removeMember(member: Member): Promise<boolean> {
    const email = member.invite_email;
    const isConfirmed = await confirm({
      title: t('teamMember.removeTitle'),
      message: t(
        member.role === 'admin' ? 'teamMember.removeAdminMessage' : 'teamMember.removeMessage',
        { email },
      ),
      confirmLabel: t('teamMember.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const request = { workspaceId: member.workspace_id, userId: member.user_id };
    return applyResult(
      await sendRequest(REMOVE_MEMBER, request),
      t('teamMember.removed', { email }),
    );
  }

  /** `MembershipMonitor` then opens the personal workspace. */
  async function leaveWorkspace(): Promise<void> {
    // Checked first, so that the timer is not stopped for a request that cannot be sent.
    if (!connectivity.isOnline())
      return showToast({ message: t('callFailure.offline'), isWarning: true });
    const { id, name } = store.getState().workspace;
    const isConfirmed = await confirm({
      title: t('team.leaveTitle'),
      message: t('team.leaveMessage', { name }),
      confirmLabel: t('team.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await prepareToClose('leave')))
      applyResult(await sendRequest(LEAVE_WORKSPACE, { workspaceId: id }));
  }

  return { changeRole, removeMember, leaveWorkspace };
}
