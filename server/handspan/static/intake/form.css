/* Turns off pull-to-refresh: a reload empties the form, and Safari on iOS does not ask first. */
html {
  overscroll-behavior-y: none;
  scroll-padding-bottom: 9rem;
}
.page-header {
  padding-top: 20px;
}
.page-header .practice-name {
  margin: 0 0 2px;
  font-weight: 600;
}
.page-content {
  padding-bottom: 10rem;
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.section h2 + .hint {
  margin-top: 2px;
}
.field-label {
  font-size: 0.875rem;
  font-weight: 600;
}
.optional {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}
.date-parts {
  display: grid;
  grid-template-columns: 1fr 1fr 1.5fr;
  gap: 8px;
}
.date-parts label {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-weight: 400;
}
.date-parts .input {
  color: var(--text);
  font-size: 1rem;
}

.options-field {
  display: grid;
  gap: 8px;
}
.options-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
}
.options-row > *,
.choice .options {
  flex: 1 1 100%;
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.option {
  position: relative;
  flex: 1 1 auto;
}
.option input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.option span {
  display: grid;
  place-items: center;
  min-width: 60px;
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}
.option input:active + span {
  background: var(--primary-container);
}
.option input:checked + span {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.option input:focus-visible + span {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
[aria-invalid='true'] .option span {
  border-color: var(--error);
}
.choice .option span {
  min-height: 52px;
}
.yes_no .field-label {
  flex: 1 1 7rem;
}
.yes_no .options {
  flex: none;
}

[data-checklist] {
  gap: 8px;
}
[data-checklist] > :first-child {
  margin-bottom: 6px;
}
[data-checklist] .field-label {
  font-size: 1rem;
  font-weight: 400;
}
[data-checklist] .options-field + .options-field {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
[data-follow-up-for] {
  padding-bottom: 4px;
}
.button.tonal {
  min-height: 44px;
  margin-top: 4px;
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.875rem;
}
.button.tonal[aria-disabled='true'] {
  background: var(--success-container);
  color: var(--success);
  cursor: default;
}

.field .agreement {
  display: flex;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input);
  font-size: 0.9375rem;
  font-weight: 400;
  cursor: pointer;
}
.field .agreement:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.field .agreement:has([aria-invalid='true']) {
  border-color: var(--error);
}
.agreement input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--primary);
}

.review-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 12px;
  padding-top: 4px;
  border-top: 1px solid var(--border);
}
.review dl {
  display: grid;
  gap: 10px;
  margin: 0;
}
.review dt {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.review dd {
  margin: 0;
  white-space: pre-line;
}

.action-bar {
  flex-wrap: wrap;
  row-gap: 0;
}
#form-error {
  flex: 1 1 100%;
  margin-bottom: 12px;
}
#form-error:empty {
  margin: 0;
  padding: 0;
}

@media (forced-colors: active) {
  .option input:checked + span {
    border-width: 4px;
  }
}
