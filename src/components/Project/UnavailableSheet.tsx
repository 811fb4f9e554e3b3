import { useCloseRoute } from '../../hooks/useCloseRoute';
import { Sheet } from '../UI/Sheet';

interface UnavailableSheetProps {
  message: string;
}

/** Replaces a sheet whose document was deleted, or is hidden from the user's role. */
export function UnavailableSheet({ message }: UnavailableSheetProps) {
  const closeRoute = useCloseRoute();
  return <Sheet title={message} onClose={closeRoute} />;
}
