import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectOption } from '../../domain/entries/projectOptions';
import { ColorDot } from '../UI/ColorDot';
import { OptionRow } from '../UI/OptionRow';
import { RecyclingList } from '../UI/RecyclingList';

interface ProjectOptionListProps {
  /** Null stands for "No project". */
  options: readonly (ProjectOption | null)[];
  selectedProjectId: string | null | undefined;
  isVirtualized: boolean;
  onPick: (projectId: string | null) => void;
}

const getOptionKey = (option: ProjectOption | null) => option?.project.id ?? 'none';

export function ProjectOptionList({
  options,
  selectedProjectId,
  isVirtualized,
  onPick,
}: ProjectOptionListProps) {
  const { t } = useTranslation();

  function renderOption(option: ProjectOption | null) {
    const projectId = option?.project.id ?? null;
    return (
      <OptionRow
        label={option?.project.name ?? t('common.noProject')}
        description={option?.clientName}
        leading={<ColorDot color={option?.project.color} />}
        isSelected={projectId === selectedProjectId}
        onPress={() => onPick(projectId)}
      />
    );
  }

  return (
    <View role="radiogroup" style={isVirtualized && styles.fullHeight}>
      {isVirtualized ? (
        <RecyclingList
          data={options}
          keyExtractor={getOptionKey}
          renderItem={({ item }) => renderOption(item)}
        />
      ) : (
        options.map((option) => <View key={getOptionKey(option)}>{renderOption(option)}</View>)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flex: 1 },
});
