import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { NewRateForm } from '../../components/Rate/NewRateForm';
import { useRateSubject } from '../../components/Rate/useRateSubject';
import type { RootScreenProps } from '../../types/routes';

export function NewRateSheet({ route }: RootScreenProps<'NewRate'>) {
  const { t } = useTranslation();
  const subject = useRateSubject(route.params.subjectId);
  if (!subject) return <UnavailableSheet message={t('rate.unavailable')} />;
  return <NewRateForm subject={subject} />;
}
