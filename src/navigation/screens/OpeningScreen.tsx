import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { LoadingPlaceholder } from '../../components/UI/LoadingPlaceholder';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { useSession } from '../../hooks/useSession';

/** Shown between sign-in and an open workspace. */
export function OpeningScreen() {
  const { t } = useTranslation();
  const { session, retryOpening, signOut } = useSession();
  return (
    <ScreenLayout>
      {session.status === 'failed' ? (
        <ScrollBody>
          <EmptyPlaceholder
            icon="cloud-offline-outline"
            title={t('session.failedTitle')}
            message={t('session.failedMessage')}
            action={{ label: t('common.tryAgain'), onPress: retryOpening }}
          />
          <Button variant="text" label={t('session.signOut')} onPress={signOut} />
        </ScrollBody>
      ) : (
        <LoadingPlaceholder message={t('session.opening')} />
      )}
    </ScreenLayout>
  );
}
