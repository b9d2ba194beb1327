.reset-form {
  gap: 16px;
}
.input[readonly] {
  color: var(--text-secondary);
}
.password-input {
  position: relative;
}
.password-input .input {
  padding-right: 4.5rem;
}
.password-input button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4.5rem;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
