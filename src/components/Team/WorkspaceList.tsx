import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DirectoryItem } from '../../domain/teams/workspaceDirectory';
import { useAppStore } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { OptionRow } from '../UI/OptionRow';
import { Monogram } from './Monogram';
import { describeDirectoryItem } from './teamText';
import { useSwitchWorkspace } from './useSwitchWorkspace';

interface WorkspaceListProps {
  items: readonly DirectoryItem[];
}

export function WorkspaceList({ items }: WorkspaceListProps) {
  const { t } = useTranslation();
  const openWorkspaceId = useAppStore((state) => state.workspace.id);
  const switchWorkspace = useSwitchWorkspace();
  const { activeKey, runAction } = useExclusiveAction();

  return (
    <View role="radiogroup" aria-label={t('workspaces.title')}>
      {items.map((item) => {
        const { id, name } = item.workspace;
        return (
          <OptionRow
            key={id}
            leading={<Monogram name={name} variant="workspace" isLoading={activeKey === id} />}
            label={name}
            description={describeDirectoryItem(item)}
            isSelected={id === openWorkspaceId}
            onPress={() => runAction(id, () => switchWorkspace(item))}
          />
        );
      })}
    </View>
  );
}
