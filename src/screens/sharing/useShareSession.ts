import { useServices } from '../../context/ServicesContext';
import { useWatched } from '../../hooks/useWatched';
import type { ShareSession } from '../../ports/records/share';

export function useShareSession(): ShareSession {
  return useWatched(useServices().sharing.session.state);
}
