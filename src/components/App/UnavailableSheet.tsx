import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '../../hooks/useCloseRoute';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { Sheet } from '../UI/Sheet';

interface UnavailableSheetProps {
  message: string;
}

/** Replaces a sheet whose document was deleted, or is hidden from the user's role. */
export function UnavailableSheet({ message }: UnavailableSheetProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  return (
    <Sheet title={t('common.unavailable')} onClose={closeRoute}>
      <EmptyPlaceholder icon="eye-off-outline" title={message} />
    </Sheet>
  );
}
