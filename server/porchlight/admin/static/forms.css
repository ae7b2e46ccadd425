fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field {
  display: flex;
  flex-direction: column;
}

.field > label,
.field > legend {
  padding: 0;
  font-weight: 700;
}

/* The description takes up spare height, so that controls in one row line up. */
.field > [id$='-description'] {
  flex: 1;
  margin-bottom: 8px;
}

.field-error {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  color: var(--warning);
  font-size: 0.9375rem;
  font-weight: 700;
}

input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px var(--gap);
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--background);
}

select {
  padding-right: 44px;
  background: url('chevron.svg') right var(--gap) center / 20px no-repeat var(--background);
  appearance: none;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

.field [aria-invalid='true'] {
  border: 2px solid var(--warning);
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.pill:has(:checked) {
  border-color: var(--primary);
  color: var(--primary);
}

input[type='file'] {
  flex: 1 1 240px;
  padding: 6px;
  border-style: dashed;
}

::file-selector-button {
  min-height: 44px;
  margin-right: var(--gap);
  padding: 0 var(--gutter);
  border: 0;
  border-radius: 12px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.search {
  display: flex;
  flex: 0 1 380px;
  align-items: center;
  gap: 10px;
}
