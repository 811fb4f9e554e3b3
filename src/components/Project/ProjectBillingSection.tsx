import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import { getRateFields } from '../../domain/revenue/pricing';
import { usePricing } from '../../hooks/usePricing';
import { formatMoney } from '../../locales/moneyFormats';
import { RateRow } from '../Rate/RateRow';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { useOpenProjectEditor } from './useOpenProjectEditor';

interface ProjectBillingSectionProps {
  project: Project;
}

export function ProjectBillingSection({ project }: ProjectBillingSectionProps) {
  const { t } = useTranslation();
  const pricing = usePricing();
  const openProjectEditor = useOpenProjectEditor();
  const price = getRateFields(pricing, project.id).fixed_price;
  return (
    <View>
      <SectionHeading title={t('project.billing')} />
      {project.billing === 'hourly' ? (
        <RateRow subjectId={project.id} />
      ) : (
        <ListRow
          icon="pricetag-outline"
          title={t('project.billingTypes.fixed')}
          value={price === null ? t('rate.notSet') : formatMoney(price, pricing.workspace.currency)}
          onPress={() => openProjectEditor({ projectId: project.id })}
        />
      )}
    </View>
  );
}
