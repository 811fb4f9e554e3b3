import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '../UI/SectionHeading';
import { BreakRuleRow } from './BreakRuleRow';

export function BreakRuleSection() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('breakRule.section')} />
      <BreakRuleRow />
    </View>
  );
}
