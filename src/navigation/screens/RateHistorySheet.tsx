import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { RatePeriodList } from '../../components/Rate/RatePeriodList';
import { useRateSubject } from '../../components/Rate/useRateSubject';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { RootScreenProps } from '../../types/routes';

export function RateHistorySheet({ route, navigation }: RootScreenProps<'RateHistory'>) {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const subject = useRateSubject(subjectId);
  const closeRoute = useCloseRoute();
  if (!subject) return <UnavailableSheet message={t('rate.unavailable')} />;

  return (
    <Sheet
      title={t('rate.historyTitle')}
      onClose={closeRoute}
      footer={
        <Button
          label={t('rate.new')}
          onPress={() => navigation.navigate('NewRate', { subjectId })}
        />
      }
    >
      <Typography color="textSecondary">{`${t(`rate.titles.${subject.type}`)} · ${subject.name}`}</Typography>
      <RatePeriodList subject={subject} />
      <Typography variant="caption" color="textSecondary">
        {t('rate.historyHint')}
      </Typography>
    </Sheet>
  );
}
