import { Badge } from '@/components/common/Badge';
import { getArea } from '@/content/getArea';

export function AreaBadge({ areaId }) {
  const { name, icon, tone } = getArea(areaId);
  return <Badge label={name} icon={icon} tone={tone} />;
}
