def seed_alerts() -> None:
    pass
