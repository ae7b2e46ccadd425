main {
  max-width: var(--page-width);
  margin-inline: auto;
  padding: 28px var(--gutter) 64px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 28px;
  padding: 10px max(var(--gutter), (100% - var(--page-width)) / 2 + var(--gutter));
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header nav {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 0 24px;
  color: var(--text-secondary);
}

.site-header a,
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  font-weight: 700;
}

.site-header nav a:hover,
.site-header [aria-current],
.back-link:hover {
  color: var(--primary);
}

.brand {
  font:
    700 1.25rem Sora,
    sans-serif;
}

main:has(.sign-in) {
  justify-content: center;
  max-width: 480px;
  min-height: 100vh;
}

.sign-in {
  padding: 28px;
  text-align: center;
}

.sign-in img {
  align-self: center;
}

.alert-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap) 28px;
}

.alert-row > .stack {
  flex: 1 1 420px;
}

.editor {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 28px;
}

.editor > form {
  flex: 1 1 480px;
}

.preview {
  position: sticky;
  top: var(--gutter);
  flex: 0 1 360px;
}

.phone {
  min-height: 520px;
  padding: 24px var(--gap);
  border: 6px solid var(--surface-raised);
  border-radius: 40px;
}

.preview-link {
  display: flex;
  align-items: center;
  gap: var(--gap);
  padding: var(--gap);
  font-weight: 700;
}

.preview-body {
  white-space: pre-line;
}

.source-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap);
}

.source-heading > div {
  flex: 1 1 180px;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: var(--gap);
}

.gallery img,
.gallery video {
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: 12px;
  background: var(--background);
  object-fit: contain;
}

.gallery .card-title {
  flex: 1;
  user-select: all;
}

@media (width < 860px) {
  .site-header {
    justify-content: space-between;
    column-gap: 0;
  }

  .site-header .caption,
  .site-header .icon {
    display: none;
  }

  .site-header nav {
    flex-basis: 100%;
    order: 1;
    column-gap: var(--gutter);
    font-size: 1rem;
  }
}
