import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin, selectIsOwner } from '../../store/selectors';
import { RateRow } from '../Rate/RateRow';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

export function MoneySection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  const isOwner = useAppStore(selectIsOwner);
  const userId = useAppStore((state) => state.user.id);
  const currency = useAppStore((state) => state.workspace.currency);
  if (!isAdmin) return null;

  return (
    <View>
      <SectionHeading title={t('moneySettings.title')} />
      <ListRow
        icon="cash-outline"
        title={t('moneySettings.currency')}
        subtitle={isOwner ? undefined : t('moneySettings.ownerOnly')}
        value={currency}
        onPress={isOwner ? () => navigation.navigate('CurrencyPicker') : undefined}
      />
      <RateRow subjectId={userId} title={t('moneySettings.ownCost')} />
    </View>
  );
}
