import { Badge } from '@/components/common/Badge';
import { getArea } from '@/content/getArea';

export function AreaBadge({ areaId }) {
  const area = getArea(areaId);
  return <Badge label={area.name} icon={area.icon} tone={area.tone} />;
}
