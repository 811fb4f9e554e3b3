import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { ListRow } from '../UI/ListRow';
import { RowSpinner } from './RowSpinner';
import { useMemberActions } from './useMemberActions';

export function LeaveWorkspaceRow() {
  const { t } = useTranslation();
  const { leaveWorkspace } = useMemberActions();
  const { activeKey, runAction } = useExclusiveAction<'leave'>();
  return (
    <ListRow
      icon="exit-outline"
      title={t('team.leave')}
      trailing={activeKey && <RowSpinner />}
      isDestructive
      onPress={() => runAction('leave', leaveWorkspace)}
    />
  );
}
