import {useTranslation} from 'react-i18next';
import {getExternalUrl} from '../../domain/link/moveLink';
import type {VideoLink} from '../../domain/link/types';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../utils/toast';

/** Returns a function that opens a link in its own app or the browser. */
export function useOpenLink(): (link: VideoLink) => Promise<void> {
  const {t} = useTranslation();
  const {externalLinks} = useServices();
  return link =>
    externalLinks
      .openUrl(getExternalUrl(link))
      .catch(() => showToast('error', t('link.openFailed')));
}
