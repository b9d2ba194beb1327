.page-header {
  text-align: center;
}
.sheet-amount {
  font-size: 2.75rem;
  font-variant-numeric: tabular-nums;
}
.test-card {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.test-card:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.test-card > span {
  display: grid;
  flex: 1;
}
.test-card strong {
  font-weight: 600;
}
.test-card svg {
  width: 28px;
  fill: none;
  stroke: var(--on-primary-container);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.test-card input {
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}
