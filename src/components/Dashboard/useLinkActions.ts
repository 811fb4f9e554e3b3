import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { copyText } from '../../services/copyText';
import { shareText } from '../../services/shareText';

export function useLinkActions(link: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showCopied = () => showToast({ message: t('dashboardLink.copied') });
  const showFailure = () =>
    showToast({ message: t('dashboardLink.actionFailed'), isWarning: true });

  return {
    shareLink: () =>
      shareText(link).then((destination) => {
        if (destination === 'clipboard') showCopied();
      }, showFailure),
    copyLink: () => copyText(link).then(showCopied, showFailure),
    openLink: () => Linking.openURL(link).catch(showFailure),
  };
}
