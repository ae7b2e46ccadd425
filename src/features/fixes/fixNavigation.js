import { router } from 'expo-router';

export function openFix(fix) {
  router.navigate(`/fixes/${fix.id}`);
}

export function openFixList() {
  router.navigate('/fixes');
}
