.badge {
  display: flex;
  padding: 10px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.button-row .button {
  flex: auto;
  padding-inline: 12px;
}
.button[aria-busy='true']::before {
  flex: none;
  width: 18px;
  height: 18px;
  margin-right: 10px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
  padding-block: 12px;
}

.summary > div {
  flex: 1 1 10rem;
}

.summary .text-button {
  margin-inline: -8px;
}

.options,
.details {
  margin: 0;
  padding: 0;
  list-style: none;
}
.options {
  margin: 4px 0 -8px;
}
.options li + li {
  border-top: 1px solid var(--border);
}
.options a {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 -8px;
  padding: 14px 8px;
  border-radius: 12px;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}
.options a > div {
  flex: 1;
}
.options a > .icon {
  color: var(--text-secondary);
}
.price {
  flex: none;
  color: var(--on-primary-container);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.details {
  display: grid;
  justify-self: stretch;
  gap: 16px;
  margin: 8px 0 -8px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  text-align: left;
}
.details li {
  display: flex;
  align-items: center;
  gap: 14px;
}
.details .icon {
  color: var(--primary);
}

.month {
  padding: 8px 12px 12px;
}
.month-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.month-header button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--primary);
  cursor: pointer;
}
.month-header button:disabled {
  color: var(--text-secondary);
  opacity: 0.4;
  cursor: default;
}
.weekdays,
.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  justify-items: center;
  gap: 4px 2px;
}
.weekdays {
  margin-bottom: 6px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.days button {
  width: 100%;
  max-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: min(0.9375rem, 24px);
  white-space: nowrap;
}

.days button,
.times button {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  cursor: pointer;
}
/* Below this width a day is narrower than it is high, and a full radius would draw an oval. */
@media (max-width: 374px) {
  .days button {
    border-radius: 12px;
  }
}

.days button:disabled {
  background: none;
  color: var(--text-secondary);
  font-weight: 400;
  cursor: default;
}
#times h3 {
  margin: 12px 0 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.5rem, 1fr));
  gap: 8px;
}
.times button {
  min-height: 44px;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  font-size: 0.9375rem;
}

.options a:active,
.month button:enabled:active,
.times button:active {
  background: var(--neutral-container);
}
@media (hover: hover) {
  .options a:hover,
  .times button:hover {
    background: var(--primary-container);
    color: var(--on-primary-container);
  }
}
#picker button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
@media (forced-colors: active) {
  #picker button[aria-pressed='true'] {
    outline: 3px solid Highlight;
  }
}
