import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { joinLines } from '@/utils/joinLines';

/** Reads `lines` on request, and automatically for the group that cannot read yet. */
export function useActivityReadAloud(ageGroup, lines) {
  return useReadAloud(joinLines(lines), { isAutomatic: ageGroup.isNarrated });
}
