/* The app's tokens (src/theme) and element defaults. */

@font-face {
  font-family: Sora;
  font-weight: 600;
  src: url('fonts/Sora_600SemiBold.ttf');
}

@font-face {
  font-family: Sora;
  font-weight: 700;
  src: url('fonts/Sora_700Bold.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  src: url('fonts/DMSans_400Regular.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  src: url('fonts/DMSans_700Bold.ttf');
}

:root {
  color-scheme: dark;
  --background: #0b0d13;
  --surface: #151821;
  --surface-raised: #1d212c;
  --border: rgb(255 255 255 / 9%);
  --control-border: #8a90a2;
  --text-primary: #f3f4f8;
  --text-secondary: #b9becb;
  --primary: #ff9f45;
  --primary-light: #ffc878;
  --on-primary: #1a0f02;
  --success: #5bd98a;
  --warning: #fbcb4b;
  --info: #86bbff;
  --accent: #c1adff;
  --danger: #ff9c94;
  --gutter: 18px;
  --gap: 14px;
  --card-radius: 20px;
  --control-radius: 16px;
  --page-width: 1120px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    1.0625rem/1.45 'DM Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  font:
    600 1.375rem/1.3 Sora,
    sans-serif;
}

h1 {
  margin-bottom: 4px;
  font-size: 1.75rem;
  font-weight: 700;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--primary-light);
  outline-offset: 2px;
}

.secondary,
.caption,
dt {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.9375rem;
}

.card-title {
  font-size: 1.0625rem;
}

.tone-primary {
  --tone: var(--primary);
}

.tone-success {
  --tone: var(--success);
}

.tone-warning {
  --tone: var(--warning);
}

.tone-info {
  --tone: var(--info);
}

.tone-accent {
  --tone: var(--accent);
}

.tone-neutral {
  --tone: var(--text-secondary);
}
