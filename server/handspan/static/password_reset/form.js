const passwordInput = document.getElementById('password');
const visibilityToggle = document.getElementById('visibility-toggle');
const submitButton = document.getElementById('submit-button');

visibilityToggle.hidden = false;
visibilityToggle.addEventListener('click', () => {
  const isMasked = passwordInput.type === 'password';
  passwordInput.type = isMasked ? 'text' : 'password';
  visibilityToggle.textContent = isMasked ? 'Hide' : 'Show';
});

// The link works once, so a second submission would show the expiry page.
passwordInput.form.addEventListener('submit', () => {
  submitButton.disabled = true;
});
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
