import { getScamType } from '@/content/scamTypes';
import { Badge } from './Badge';

export function ScamTypeBadge({ scamType }) {
  const { name, icon, tone } = getScamType(scamType);
  return <Badge label={name} icon={icon} tone={tone} />;
}
