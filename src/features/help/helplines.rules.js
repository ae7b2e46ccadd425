import helplines from '@/content/helplines.json';

// A ranking lists the leading positions in order. Each position names its categories by
// preference, because no region has a helpline in every category.
const RANKINGS_BY_SITUATION = {
  call: [['bank'], ['scam-report', 'police'], ['support']],
  link: [['bank'], ['scam-report', 'police'], ['cyber', 'message-report', 'advice']],
  message: [['message-report'], ['message-report'], ['scam-report', 'police']],
  payment: [['bank'], ['advice'], ['scam-report', 'police'], ['support']],
  loss: [['bank'], ['police', 'scam-report'], ['support'], ['ombudsman']],
  'non-bank-loss': [['police'], ['scam-report'], ['support'], ['bank']],
  invoice: [['bank'], ['police', 'scam-report'], ['business']],
  account: [['cyber'], ['police', 'scam-report'], ['bank'], ['identity']],
  partner: [['domestic-abuse'], ['support'], ['crisis']],
  threat: [['image-removal', 'cyber', 'advice', 'police', 'scam-report'], ['crisis'], ['support']],
  carer: [['older-people'], ['bank'], ['scam-report', 'police'], ['support']],
};
const CHILD_RANKING = [['child-support'], ['child-report'], ['image-removal']];
const PARENT_RANKING = [['parent-support'], ['child-report'], ['child-support']];
const MESSAGE_REPORTING_CATEGORIES = ['message-report', 'scam-report', 'police'];
const SUPPORT_CATEGORIES = ['domestic-abuse', 'child-support', 'support', 'crisis'];

function selectRegionHelplines(regionCode) {
  return helplines.filter((helpline) => helpline.regionCode === regionCode);
}

function filterByCategories(candidates, categories) {
  return categories.flatMap((category) =>
    candidates.filter((helpline) => helpline.category === category),
  );
}

/** Returns `helpline`, then the candidates that cover the areas, hours or people it does not. */
function appendCompanions(helpline, candidates) {
  return [helpline, ...candidates.filter(({ accompaniesId }) => accompaniesId === helpline.id)];
}

/** Fills the positions of `ranking`; the remaining candidates follow in file order. */
function rankHelplines(candidates, ranking) {
  const leadingHelplines = [];
  for (const categories of ranking) {
    const match = filterByCategories(candidates, categories).find(
      (helpline) => !leadingHelplines.includes(helpline),
    );
    if (match) leadingHelplines.push(match);
  }
  const orderedHelplines = [...leadingHelplines, ...candidates].flatMap((helpline) =>
    appendCompanions(helpline, candidates),
  );
  return [...new Set(orderedHelplines)];
}

/** Returns the adult helplines for a key of RANKINGS_BY_SITUATION, most useful first. */
export function selectHelplines({ regionCode, situation }) {
  const candidates = selectRegionHelplines(regionCode).filter(
    ({ situations }) => situations.includes(situation) || situations.includes('general'),
  );
  return rankHelplines(candidates, RANKINGS_BY_SITUATION[situation]);
}

/** Returns the children's helplines that serve any age in the inclusive range, most useful first. */
export function selectChildHelplines({ regionCode, minAge, maxAge }) {
  const candidates = selectRegionHelplines(regionCode).filter(
    (helpline) =>
      helpline.audience === 'child' &&
      (helpline.minAge ?? 0) <= maxAge &&
      (helpline.maxAge ?? Infinity) >= minAge,
  );
  return rankHelplines(candidates, CHILD_RANKING);
}

/** Returns the contacts for an adult who is worried about a child, children's own lines included. */
export function selectParentHelplines(regionCode) {
  const candidates = selectRegionHelplines(regionCode).filter(({ situations }) =>
    situations.includes('child'),
  );
  return rankHelplines(candidates, PARENT_RANKING);
}

/** Returns where a scam message can be reported: forwarding addresses first. */
export function selectMessageReportingContacts(regionCode) {
  const candidates = selectHelplines({ regionCode, situation: 'message' });
  return filterByCategories(candidates, MESSAGE_REPORTING_CATEGORIES);
}

/** Returns the highest-ranked emotional support line in `rankedHelplines`, with its companions. */
export function selectSupportHelplines(rankedHelplines) {
  const helpline = rankedHelplines.find(({ category }) => SUPPORT_CATEGORIES.includes(category));
  return appendCompanions(helpline, rankedHelplines);
}
