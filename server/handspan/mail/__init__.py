"""The transactional outbox and its SMTP delivery."""
