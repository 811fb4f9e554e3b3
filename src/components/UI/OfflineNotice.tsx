import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** Says what needs a connection. */
  message: string;
}

export function OfflineNotice({ message }: OfflineNoticeProps) {
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
