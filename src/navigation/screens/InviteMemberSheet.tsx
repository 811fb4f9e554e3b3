import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '../../components/Account/EmailField';
import { SubmitButton } from '../../components/Account/SubmitButton';
import { useInviteMember } from '../../components/Team/useInviteMember';
import { OptionRow } from '../../components/UI/OptionRow';
import { Sheet } from '../../components/UI/Sheet';
import {
  ASSIGNABLE_ROLES,
  INVITATION_LIFETIME_DAYS,
  invitationFormSchema,
  type InvitationFields,
} from '../../domain/teams/invitations';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestForm } from '../../hooks/useRequestForm';

export function InviteMemberSheet() {
  const { t } = useTranslation();
  const inviteMember = useInviteMember();
  const closeRoute = useCloseRoute();
  const form = useRequestForm<InvitationFields>({
    schema: invitationFormSchema,
    initialValues: { email: '', role: 'member' },
    sendRequest: sendInvitation,
  });
  const allowClose = useDiscardGuard(form.values.email !== '');

  async function sendInvitation(fields: InvitationFields): Promise<string | null> {
    const failureMessage = await inviteMember(fields);
    if (failureMessage) return failureMessage;
    allowClose();
    closeRoute();
    return null;
  }

  return (
    <Sheet
      title={t('sentInvitations.invite')}
      onClose={closeRoute}
      footer={<SubmitButton label={t('sentInvitations.send')} form={form} />}
    >
      <EmailField
        hint={t('sentInvitations.hint', { dayCount: INVITATION_LIFETIME_DAYS })}
        autoFocus
        // Autofill would offer the sender's own address.
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
        {...form.getInputProps('email')}
      />
      <View role="radiogroup" aria-label={t('teamMember.role')}>
        {ASSIGNABLE_ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`roles.names.${role}`)}
            description={t(`roles.descriptions.${role}`)}
            isSelected={form.values.role === role}
            onPress={() => form.getInputProps('role').onChangeText(role)}
          />
        ))}
      </View>
    </Sheet>
  );
}
