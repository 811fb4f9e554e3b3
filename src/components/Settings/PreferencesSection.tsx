import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useOptionPicker } from '../../hooks/useChoice';
import { usePreference } from '../../hooks/usePreference';
import { formatDate } from '../../locales/dateFormats';
import { selectIsOwner } from '../../store/selectors';
import { THEME_PREFERENCE, type ThemeSetting } from '../../store/themePreference';
import { BreakRuleRow } from '../Report/BreakRuleRow';
import { IdleThresholdRow } from '../Timer/IdleThresholdRow';
import { useReminderSetting } from '../Timer/useReminderSetting';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { SwitchRow } from '../UI/SwitchRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const THEME_SETTINGS: ThemeSetting[] = ['system', 'light', 'dark'];

const formatWeekday = (weekday: number) =>
  formatDate(dayjs().day(weekday).valueOf(), 'weekdayLong');

export function PreferencesSection() {
  const { t } = useTranslation();
  const { isEnabled, enableReminders, disableReminders } = useReminderSetting();
  return (
    <View>
      <SectionHeading title={t('settings.preferences')} />
      <IdleThresholdRow />
      <SwitchRow
        icon="notifications-outline"
        title={t('timerReminders.title')}
        value={isEnabled}
        onChange={(isOn) => (isOn ? enableReminders() : disableReminders())}
      />
      <BreakRuleRow />
      <WeekStartRow />
      <ThemeRow />
    </View>
  );
}

/** A workspace setting, so only the owner can change it. */
function WeekStartRow() {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const applyChanges = useApplyChanges();
  const workspace = useAppStore((state) => state.workspace);
  const isOwner = useAppStore(selectIsOwner);

  async function handlePress() {
    const weekday = await pickOption({
      title: t('trackingSettings.weekStart'),
      options: WEEKDAYS_FROM_MONDAY.map((value) => ({ value, label: formatWeekday(value) })),
      selectedValue: workspace.week_start,
    });
    if (weekday === undefined) return;
    const fields = { week_start: weekday };
    await applyChanges([{ type: 'update', collection: 'workspaces', id: workspace.id, fields }]);
  }

  return (
    <ListRow
      icon="calendar-clear-outline"
      title={t('trackingSettings.weekStart')}
      value={formatWeekday(workspace.week_start)}
      onPress={isOwner ? handlePress : undefined}
    />
  );
}

function ThemeRow() {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const [theme, setTheme] = usePreference(THEME_PREFERENCE);

  async function handlePress() {
    const pickedTheme = await pickOption({
      title: t('trackingSettings.theme'),
      options: THEME_SETTINGS.map((value) => ({
        value,
        label: t(`trackingSettings.themes.${value}`),
      })),
      selectedValue: theme,
    });
    if (pickedTheme) setTheme(pickedTheme);
  }

  return (
    <ListRow
      icon="contrast-outline"
      title={t('trackingSettings.theme')}
      value={t(`trackingSettings.themes.${theme}`)}
      onPress={handlePress}
    />
  );
}
