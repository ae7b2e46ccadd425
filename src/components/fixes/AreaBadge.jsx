import { Badge } from '@/components/common/Badge';
import { getArea } from '@/content/getArea';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** The icon is omitted at large text, where the name needs the full width. */
export function AreaBadge({ areaId }) {
  const area = getArea(areaId);
  const isLargeText = useIsLargeText();
  return <Badge label={area.name} icon={isLargeText ? null : area.icon} tone={area.tone} />;
}
