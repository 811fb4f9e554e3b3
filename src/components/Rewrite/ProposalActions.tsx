import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';

interface ProposalActionsProps {
  state: 'loading' | 'failed' | 'ok' | 'mismatched';
  onAccept: () => void;
  onEdit: () => void;
  onRetry: () => void;
  onCancel: () => void;
}

/** The first action of each list is the primary one. */
const ACTION_ORDER = {
  loading: ['accept', 'edit', 'retry'],
  ok: ['accept', 'edit', 'retry'],
  mismatched: ['edit', 'accept', 'retry'],
  failed: ['retry'],
} as const;

export function ProposalActions({
  state,
  onAccept,
  onEdit,
  onRetry,
  onCancel,
}: ProposalActionsProps) {
  const { t } = useTranslation();
  const actions = {
    accept: {
      label: t(state === 'mismatched' ? 'rewrite.acceptAnyway' : 'rewrite.accept'),
      onPress: onAccept,
    },
    edit: { label: t('common.edit'), onPress: onEdit },
    retry: { label: t('common.tryAgain'), onPress: onRetry },
  };
  const [primaryName, ...secondaryNames] = ACTION_ORDER[state];
  const isDisabled = state === 'loading';
  return (
    <>
      <Button {...actions[primaryName]} isDisabled={isDisabled} />
      <View style={styles.row}>
        {secondaryNames.map((name) => (
          <Button
            key={name}
            {...actions[name]}
            variant="secondary"
            isCompact
            isDisabled={isDisabled}
            style={styles.secondaryAction}
          />
        ))}
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={onCancel}
          style={styles.secondaryAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondaryAction: { flexGrow: 1 },
});
