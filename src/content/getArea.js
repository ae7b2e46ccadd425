import areas from './areas.json';

export function getArea(areaId) {
  return areas.find((area) => area.id === areaId);
}
