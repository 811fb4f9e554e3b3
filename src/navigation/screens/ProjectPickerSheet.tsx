import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectOptionList } from '../../components/Entry/ProjectOptionList';
import { QuickProjectForm } from '../../components/Entry/QuickProjectForm';
import { Button } from '../../components/UI/Button';
import { SearchField } from '../../components/UI/SearchField';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { listProjectOptions, searchProjectOptions } from '../../domain/entries/projectOptions';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { usePromptReply } from '../../hooks/usePrompt';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

/** Up to this many projects, the sheet is only as high as its rows. */
const MAX_COMPACT_PROJECT_COUNT = 12;

export function ProjectPickerSheet({ route }: RootScreenProps<'ProjectPicker'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const isAdmin = useAppStore(selectIsAdmin);
  const options = useDerivedState(listProjectOptions);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const searchText = query.trim();
  const handlePick = (projectId: string | null) => sendReply({ projectId });

  if (isCreating) {
    return (
      <QuickProjectForm
        initialName={searchText}
        onPick={handlePick}
        onCancel={() => setIsCreating(false)}
      />
    );
  }

  const isFullHeight = options.length > MAX_COMPACT_PROJECT_COUNT;
  const visibleOptions = searchText
    ? searchProjectOptions(options, searchText)
    : [null, ...options];
  return (
    <Sheet
      title={route.params.title ?? t('projectPicker.title')}
      isFullHeight={isFullHeight}
      onClose={() => sendReply()}
      footer={
        isAdmin && (
          <Button
            label={t('projectPicker.newProject')}
            icon="add"
            variant={options.length === 0 ? 'primary' : 'secondary'}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      {options.length > 0 ? (
        <SearchField label={t('projectPicker.search')} value={query} onChangeText={setQuery} />
      ) : (
        <Typography color="textSecondary">
          {t(isAdmin ? 'projectPicker.empty' : 'projectPicker.noneAssigned')}
        </Typography>
      )}
      {visibleOptions.length === 0 && (
        <Typography color="textSecondary">
          {t('projectPicker.noMatch', { query: searchText })}
        </Typography>
      )}
      <ProjectOptionList
        options={visibleOptions}
        selectedProjectId={route.params.selectedProjectId}
        isVirtualized={isFullHeight}
        onPick={handlePick}
      />
    </Sheet>
  );
}
