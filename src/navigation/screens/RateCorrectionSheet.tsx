import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { RateCorrectionForm } from '../../components/Rate/RateCorrectionForm';
import { useRateSubject } from '../../components/Rate/useRateSubject';
import type { RootScreenProps } from '../../types/routes';

export function RateCorrectionSheet({ route }: RootScreenProps<'RateCorrection'>) {
  const { t } = useTranslation();
  const subject = useRateSubject(route.params.subjectId);
  if (!subject) return <UnavailableSheet message={t('rate.unavailable')} />;
  return <RateCorrectionForm subject={subject} period={route.params.period} />;
}
