.column {
  max-width: 68rem;
}
.filter {
  display: flex;
  gap: 12px;
}
.filter .button {
  flex: none;
}
.panes {
  display: grid;
  gap: 12px;
  align-items: start;
}
.message-list {
  max-height: 40vh;
  padding: 8px;
  overflow-y: auto;
}
.message-list a {
  display: grid;
  gap: 2px;
  padding: 12px;
  border-radius: 12px;
  color: var(--text);
  text-decoration: none;
}
.message-list a[aria-current='true'] {
  background: var(--primary-container);
}
.message-list .hint {
  font-weight: 400;
}
iframe {
  width: 100%;
  height: 36rem;
  border: 1px solid var(--border);
  border-radius: 12px;
}
summary {
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
pre {
  white-space: pre-wrap;
}

@media (min-width: 48rem) {
  .panes {
    grid-template-columns: 22rem 1fr;
  }
  .message-list {
    max-height: 46rem;
  }
}
