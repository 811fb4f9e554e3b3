import { useTranslation } from 'react-i18next';

import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useOptionPicker } from '../../hooks/useChoice';
import { usePreference } from '../../hooks/usePreference';
import { translator } from '../../locales/translator';
import { selectIsOwner } from '../../store/selectors';
import { IDLE_THRESHOLD_PREFERENCE, selectIdleThresholdMinutes } from '../../store/timerActivity';
import { ListRow } from '../UI/ListRow';

/** 0 turns detection off. */
const THRESHOLD_CHOICES_MINUTES = [0, 1, 5, 10, 15, 30, 60, 120];

function formatThreshold(minutes: number): string {
  return minutes === 0
    ? translator.t('trackingSettings.idleOff')
    : translator.t('trackingSettings.idleMinutes', { count: minutes });
}

/** The owner sets the workspace's threshold; anyone else overrides it on this device. */
export function IdleThresholdRow() {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const applyChanges = useApplyChanges();
  const workspace = useAppStore((state) => state.workspace);
  const isOwner = useAppStore(selectIsOwner);
  const thresholdMinutes = useAppStore(selectIdleThresholdMinutes);
  const [override, setOverride] = usePreference(IDLE_THRESHOLD_PREFERENCE);

  async function handlePress() {
    const options = THRESHOLD_CHOICES_MINUTES.map((value) => ({
      value,
      label: formatThreshold(value),
    }));
    const workspaceOption = {
      value: null,
      label: t('trackingSettings.idleWorkspaceDefault'),
      description: formatThreshold(workspace.idle_threshold_min),
    };
    const minutes = await pickOption<number | null>({
      title: t('trackingSettings.idleThreshold'),
      message: t('trackingSettings.idleMessage'),
      options: isOwner ? options : [workspaceOption, ...options],
      selectedValue: isOwner ? thresholdMinutes : override,
    });
    if (minutes === undefined) return;
    if (isOwner && minutes !== null) {
      const fields = { idle_threshold_min: minutes };
      await applyChanges([{ type: 'update', collection: 'workspaces', id: workspace.id, fields }]);
    } else {
      setOverride(minutes);
    }
  }

  return (
    <ListRow
      icon="hourglass-outline"
      title={t('trackingSettings.idleThreshold')}
      subtitle={isOwner ? undefined : t('trackingSettings.idleDeviceOnly')}
      value={formatThreshold(thresholdMinutes)}
      onPress={handlePress}
    />
  );
}
