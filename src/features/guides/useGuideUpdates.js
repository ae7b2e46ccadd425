import { useQuery } from '@tanstack/react-query';
import { useScheduledRefresh } from '@/hooks/useScheduledRefresh';
import { useServices } from '@/providers/ServicesContext';
import { GUIDE_CHECK_INTERVAL_MS } from './guideUpdates.rules';
import { useGuideUpdatesStore } from './guideUpdates.store';
import { updateGuides } from './updateGuides';

/** Checks for newer guides at most once a day from the server's last reply. */
export function useGuideUpdates() {
  const services = useServices();
  const checkedAt = useGuideUpdatesStore((state) => state.checkedAt);
  const query = useQuery({
    queryKey: ['guides'],
    queryFn: () => updateGuides(services),
    enabled: false,
  });
  useScheduledRefresh(query, { lastSuccessAt: checkedAt, intervalMs: GUIDE_CHECK_INTERVAL_MS });
}
