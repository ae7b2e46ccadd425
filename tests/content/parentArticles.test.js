import { articles } from '@/content/parents';
import { tones } from '@/theme';

function joinSectionBodies(article) {
  return article.sections.map((section) => section.body).join('\n');
}

test('there are 12 articles with distinct ids', () => {
  expect(new Set(articles.map((article) => article.id)).size).toBe(12);
});

describe.each(articles)('article $id', (article) => {
  test('has 350 to 550 words', () => {
    const wordCount = joinSectionBodies(article).match(/[a-z][\w'-]*/gi).length;

    expect(wordCount).toBeGreaterThanOrEqual(350);
    expect(wordCount).toBeLessThanOrEqual(550);
  });

  test('contains no link', () => {
    expect(joinSectionBodies(article)).not.toMatch(/\]\(|https?:|www\./);
  });

  test('uses a theme tone', () => {
    expect(tones).toHaveProperty(article.tone);
  });

  test('has at least three conversation starters', () => {
    expect(article.conversationStarters.length).toBeGreaterThanOrEqual(3);
  });
});
