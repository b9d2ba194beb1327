"""Development entry point, stand-ins and seed data. Production never imports it."""
