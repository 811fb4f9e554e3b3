import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dashboardFormSchema } from '../../domain/dashboards/dashboardForm';
import {
  DASHBOARD_WIDGETS,
  type Dashboard,
  type DashboardWidget,
} from '../../domain/documents/dashboard';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSheetForm } from '../../hooks/useSheetForm';
import { ProjectField } from '../Entry/ProjectField';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { OfflineNotice } from '../UI/OfflineNotice';
import { Sheet } from '../UI/Sheet';
import { SwitchRow } from '../UI/SwitchRow';
import { DashboardRow } from './DashboardRow';
import { useDashboardRequests } from './useDashboardRequests';

/** Descriptions can be private notes, so the report starts switched off. */
const DEFAULT_WIDGETS: DashboardWidget[] = ['hours', 'progress', 'scope'];

interface DashboardFormProps {
  /** Undefined for a new dashboard. */
  dashboard?: Dashboard;
  projectId: string | null;
  onSaved: (token: string) => void;
}

export function DashboardForm({ dashboard, projectId, onSaved }: DashboardFormProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeRoute = useCloseRoute();
  const isOnline = useIsOnline();
  const { saveDashboard } = useDashboardRequests();
  const [isSaving, setIsSaving] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const savedTokenRef = useRef('');

  const form = useSheetForm({
    schema: dashboardFormSchema,
    getInitialValues: () => ({ projectId, widgets: dashboard?.widgets ?? DEFAULT_WIDGETS }),
    async onSave({ fields }) {
      setIsSaving(true);
      setFailureMessage(null);
      const result = await saveDashboard({ ...fields, token: dashboard?.id ?? null });
      setIsSaving(false);
      if (result.status === 'ok') savedTokenRef.current = result.data.id;
      else if (result.reason === 'notFound' && !dashboard)
        setFailureMessage(t('dashboardEditor.projectNotSynced'));
      else setFailureMessage(t(`callFailure.${result.reason}`));
      return result.status === 'ok';
    },
    onSaved: () => onSaved(savedTokenRef.current),
  });
  const { values, errors, parsed } = form;
  const errorMessage = errors.widgets ?? failureMessage;

  function setWidgetEnabled(changedWidget: DashboardWidget, isEnabled: boolean) {
    const widgets = DASHBOARD_WIDGETS.filter((widget) =>
      widget === changedWidget ? isEnabled : values.widgets.includes(widget),
    );
    form.changeValues({ widgets });
  }

  const footer = (
    <>
      {!isOnline && <OfflineNotice message={t('dashboards.offline')} />}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        variant="secondary"
        isCompact
        label={t('dashboardEditor.preview')}
        isDisabled={!parsed || isSaving}
        onPress={() => parsed && navigation.navigate('DashboardPreview', parsed.fields)}
      />
      <Button
        label={t(dashboard ? 'common.save' : 'dashboardEditor.create')}
        isDisabled={!isOnline}
        isLoading={isSaving}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Sheet
      title={t(dashboard ? 'dashboardEditor.editTitle' : 'dashboards.new')}
      onClose={closeRoute}
      footer={footer}
    >
      {dashboard ? (
        <DashboardRow dashboard={dashboard} />
      ) : (
        <ProjectField
          projectId={values.projectId}
          error={errors.projectId}
          onChange={(project) => form.changeValues({ projectId: project?.id ?? null })}
        />
      )}
      <View>
        {DASHBOARD_WIDGETS.map((widget) => (
          <SwitchRow
            key={widget}
            title={t(`dashboardWidgets.${widget}.title`)}
            subtitle={t(`dashboardWidgets.${widget}.hint`)}
            value={values.widgets.includes(widget)}
            onChange={(isEnabled) => setWidgetEnabled(widget, isEnabled)}
          />
        ))}
      </View>
      <Notice icon="lock-closed-outline" message={t('dashboardEditor.privacy')} />
    </Sheet>
  );
}
